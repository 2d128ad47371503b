import { describe, expect, it } from 'vitest';
import { buildVehicle } from '../../test/builders';
import { tagRecords } from '../records';
import { applyVehicleForm, deleteVehicle, findDefaultVehicle, listVehicleChoices, saveVehicle } from './vehicle-form';

const defaultVehicle = buildVehicle({ regNo: 'EL12345', isDefault: true });
const otherVehicle = buildVehicle({ regNo: 'AB12345', isDefault: false });
const archivedVehicle = buildVehicle({ regNo: 'AA11111', isDefault: false, isArchived: true });

describe('applyVehicleForm', () => {
  it('normalises the registration number', () => {
    expect(applyVehicleForm(otherVehicle, { ...otherVehicle, regNo: ' cd 54321' }).record.regNo).toBe('CD54321');
  });

  it.each([
    [10, []],
    [11, [{ field: 'regNo', code: 'too_long', max: 10 }]],
  ])('validates a registration number of %i characters', (length, expectedIssues) => {
    expect(applyVehicleForm(otherVehicle, { ...otherVehicle, regNo: 'A'.repeat(length) }).issues).toEqual(
      expectedIssues,
    );
  });
});

describe('listVehicleChoices', () => {
  it('omits an archived vehicle', () => {
    expect(listVehicleChoices([archivedVehicle, defaultVehicle])).toEqual([defaultVehicle]);
  });

  it('includes an archived vehicle that is selected', () => {
    expect(listVehicleChoices([archivedVehicle], archivedVehicle.id)).toEqual([archivedVehicle]);
  });
});

describe('findDefaultVehicle', () => {
  it('does not return an archived vehicle', () => {
    expect(findDefaultVehicle([archivedVehicle])).toBeUndefined();
  });

  it('returns the marked vehicle', () => {
    expect(findDefaultVehicle([otherVehicle, defaultVehicle])).toBe(defaultVehicle);
  });

  it('selects by registration number when several are marked', () => {
    expect(findDefaultVehicle([defaultVehicle, { ...otherVehicle, isDefault: true }])?.regNo).toBe('AB12345');
  });
});

describe('saveVehicle', () => {
  const promotedVehicle = { ...otherVehicle, isDefault: true };
  const demotedVehicle = { ...defaultVehicle, isDefault: false };

  it('makes the only unarchived vehicle the default', () => {
    expect(saveVehicle(otherVehicle, [archivedVehicle]).upserts).toEqual(tagRecords('vehicle', [promotedVehicle]));
  });

  it('does not write the default vehicle when another is added', () => {
    expect(saveVehicle(otherVehicle, [defaultVehicle]).upserts).toEqual(tagRecords('vehicle', [otherVehicle]));
  });

  it('unmarks the previous default', () => {
    expect(saveVehicle(promotedVehicle, [defaultVehicle, otherVehicle]).upserts).toEqual(
      tagRecords('vehicle', [promotedVehicle, demotedVehicle]),
    );
  });

  it('marks another vehicle when the default is unmarked', () => {
    expect(saveVehicle(demotedVehicle, [defaultVehicle, otherVehicle]).upserts).toEqual(
      tagRecords('vehicle', [demotedVehicle, promotedVehicle]),
    );
  });
});

describe('deleteVehicle', () => {
  it('archives the default vehicle and marks a remaining one', () => {
    expect(deleteVehicle(defaultVehicle.id, [defaultVehicle, otherVehicle])).toEqual({
      upserts: tagRecords('vehicle', [
        { ...defaultVehicle, isDefault: false, isArchived: true },
        { ...otherVehicle, isDefault: true },
      ]),
    });
  });
});
