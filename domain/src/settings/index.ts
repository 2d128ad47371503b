export * from './agreed-rate-form';
export * from './form-result';
export * from './onboarding-form';
export * from './profile-form';
export * from './rate-overview';
export * from './recipient-form';
export * from './vehicle-form';
