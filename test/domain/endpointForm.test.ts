import {
  createEmptyForm,
  createFollowUpForm,
  createFormFromFields,
  parseConsumerCount,
  parseEndpointForm,
} from '@/domain/endpointForm';

import { buildFields } from '../builders';

const COMPLETE_FIELDS = buildFields({
  method: 'PUT',
  changeType: 'Auth',
  consumerCount: 1200,
  risk: 'Critical',
  state: 'Approved',
  backwardCompatible: 'No',
  compatibilityNotes: 'Needs a new scope.',
  consumerImpact: 'Old tokens get 403.',
  fallbackPlan: 'Accept both scopes.',
  validationProof: 'Tested on staging.',
  nextReleaseAction: 'Email partners.',
});

describe('createEmptyForm', () => {
  it('starts with the defaults and the default owner', () => {
    expect(createEmptyForm('Billing')).toEqual({
      route: '',
      method: 'GET',
      changeType: 'Added',
      owner: 'Billing',
      consumerCount: '0',
      risk: 'Medium',
      state: 'Draft',
      backwardCompatible: 'Unknown',
      compatibilityNotes: '',
      consumerImpact: '',
      fallbackPlan: '',
      validationProof: '',
      nextReleaseAction: '',
    });
  });
});

describe('createFollowUpForm', () => {
  it('keeps the shared values, resets the state and clears the other text', () => {
    expect(createFollowUpForm(COMPLETE_FIELDS)).toEqual({
      route: '',
      method: 'PUT',
      changeType: 'Auth',
      owner: 'Checkout',
      consumerCount: '1200',
      risk: 'Critical',
      state: 'Draft',
      backwardCompatible: 'No',
      compatibilityNotes: '',
      consumerImpact: '',
      fallbackPlan: 'Accept both scopes.',
      validationProof: '',
      nextReleaseAction: '',
    });
  });
});

describe('parseConsumerCount', () => {
  it.each([
    ['0', 0],
    [' 12 ', 12],
    ['012', 12],
    ['1,200', 1200],
    ['1 200', 1200],
    ['1\u00A0200', 1200],
    ['1\u202F200', 1200],
    ['100000', 100_000],
    ['100,000', 100_000],
  ])('reads %j as %i', (text, expected) => {
    expect(parseConsumerCount(text)).toBe(expected);
  });

  it.each([
    '',
    ' ',
    '-1',
    '100001',
    '1e3',
    '0x10',
    '12 apps',
    '1.5',
    '1.200',
    '1,5',
    '0,500',
    '1,',
  ])('refuses %j', (text) => {
    expect(parseConsumerCount(text)).toBeUndefined();
  });
});

describe('parseEndpointForm', () => {
  it('returns the saved values of an untouched form', () => {
    expect(parseEndpointForm(createFormFromFields(COMPLETE_FIELDS))).toEqual(COMPLETE_FIELDS);
  });

  it.each([
    'owner',
    'compatibilityNotes',
    'consumerImpact',
    'fallbackPlan',
    'validationProof',
    'nextReleaseAction',
  ])('trims %s', (field) => {
    const form = { ...createEmptyForm(''), [field]: '\u200B text \n' };

    expect(parseEndpointForm(form)[field]).toBe('text');
  });

  it.each([
    ['joins the lines of an owner', { owner: 'Core\r\nAPI' }, { owner: 'Core API' }],
    ['stores LF line breaks', { fallbackPlan: 'a\r\n\r\nb' }, { fallbackPlan: 'a\n\nb' }],
    ['selects a pasted method', { route: 'post /a' }, { method: 'POST', route: '/a' }],
    ['keeps the method when none is pasted', { method: 'PUT', route: '/a' }, { method: 'PUT' }],
  ])('%s', (_behavior, overrides, expected) => {
    expect(parseEndpointForm({ ...createEmptyForm(''), ...overrides })).toMatchObject(expected);
  });
});
