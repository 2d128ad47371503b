export interface Clock {
  /** The device's time, which the driver can set wrong. */
  getNowMs(): number;
}
