import { describe, expect, it } from 'vitest';
import { buildProfile } from '../../test/builders';
import { applyProfileForm } from './profile-form';

describe('applyProfileForm', () => {
  const profile = buildProfile();

  it.each(['Storgata 1\n0155 Oslo', 'Storgata 1,  \r\n\r\n 0155  Oslo\n'])('joins the lines of %j', (postalAddress) => {
    expect(applyProfileForm(profile, { ...profile, postalAddress }).record.postalAddress).toBe('Storgata 1, 0155 Oslo');
  });

  it('rejects a blank name', () => {
    expect(applyProfileForm(profile, { ...profile, displayName: ' ' }).issues).toEqual([
      { field: 'displayName', code: 'required' },
    ]);
  });
});
