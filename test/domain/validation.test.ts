import { createFormFromFields } from '@/domain/endpointForm';
import { findDuplicateEndpoint, validateEndpointForm } from '@/domain/validation';

import { buildEndpoint, buildFields } from '../builders';

function validateForm(overrides) {
  return validateEndpointForm({ ...createFormFromFields(buildFields()), ...overrides });
}

describe('validateEndpointForm', () => {
  it.each([
    ['the root route', { route: '/' }],
    ['a route of 200 characters', { route: `/${'a'.repeat(199)}` }],
    ['a route of 200 characters after its method', { route: `POST /${'a'.repeat(199)}` }],
    ['an owner of 60 code points', { owner: '🚀'.repeat(60) }],
    ['a note of 2,000 code points', { fallbackPlan: '🚀'.repeat(2000) }],
    ['a note of 2,000 characters after trimming', { fallbackPlan: ` ${'a'.repeat(2000)}\n` }],
  ])('accepts %s', (_description, overrides) => {
    expect(validateForm(overrides)).toEqual({});
  });

  it.each([
    ['', 'Route is required'],
    [' \u200B', 'Route is required'],
    ['orders', 'Route must start with "/"'],
    ['POST files.upload', 'Route must start with "/"'],
    ['/v1/orders\n/v1/refunds', 'Route must be one line; remove the line break'],
    ['GET /v1/orders\u2028GET /v1/refunds', 'Route must be one line; remove the line break'],
  ])('refuses the route %j with %j', (route, expected) => {
    expect(validateForm({ route })).toEqual({ route: expected });
  });

  it.each(['', ' \u200B'])('requires an owner instead of %j', (owner) => {
    expect(validateForm({ owner })).toEqual({ owner: 'Owner is required' });
  });

  it.each(['', '1.5', '1e3', '-1', '100001'])('gives the range for the count %j', (text) => {
    expect(validateForm({ consumerCount: text })).toEqual({
      consumerCount: 'Enter a whole number from 0 to 100,000',
    });
  });

  it.each([
    ['route', 201, 'Route must be 200 characters or fewer'],
    ['owner', 61, 'Owner must be 60 characters or fewer'],
    ['compatibilityNotes', 2001, 'Compatibility notes must be 2,000 characters or fewer'],
    ['consumerImpact', 2001, 'Consumer impact must be 2,000 characters or fewer'],
    ['fallbackPlan', 2001, 'Fallback plan must be 2,000 characters or fewer'],
    ['validationProof', 2001, 'Validation proof must be 2,000 characters or fewer'],
    ['nextReleaseAction', 2001, 'Next release action must be 2,000 characters or fewer'],
  ])('refuses %s at %i characters', (field, length, expected) => {
    expect(validateForm({ [field]: '/'.padEnd(length, 'a') })).toEqual({ [field]: expected });
  });

  it('lists the errors in field order', () => {
    const errors = validateForm({ consumerCount: '', owner: '', route: '' });

    expect(Object.keys(errors)).toEqual(['route', 'owner', 'consumerCount']);
  });
});

describe('findDuplicateEndpoint', () => {
  it.each([
    ['/', '/'],
    ['/a', '/a/'],
    ['/a/{id}', '/a/{userId}/'],
    ['/a/{id}', '/a/:id'],
    ['/a/:user_id/b/:id', '/a/{user}/b/{}'],
    ['/a/?expand=items', '/a?expand=items'],
    ['/v1/{name=projects/*}:signBlob', '/v1/{parent=projects/*}:signBlob'],
  ])('matches %s with %s', (savedRoute, route) => {
    const endpoint = buildEndpoint({ route: savedRoute });

    expect(findDuplicateEndpoint([endpoint], { method: 'GET', route })).toBe(endpoint);
  });

  it.each([
    ['/', ''],
    ['/a/{id}', '/a/id'],
    ['/a/{id}', '/a/{id}/b'],
    ['/a/{id}:signBlob', '/a/{id}:signJwt'],
    ['/v1/{name=projects/*}', '/v1/{name=folders/*}'],
  ])('does not match %j with %j', (savedRoute, route) => {
    const endpoints = [buildEndpoint({ route: savedRoute })];

    expect(findDuplicateEndpoint(endpoints, { method: 'GET', route })).toBeUndefined();
  });

  it.each([
    ['a card with another method', { method: 'POST' }],
    ['an archived card', { archived: true }],
    ['the card being edited', { id: 'edited' }],
  ])('ignores %s', (_description, overrides) => {
    const endpoints = [buildEndpoint(overrides)];

    expect(findDuplicateEndpoint(endpoints, buildFields(), 'edited')).toBeUndefined();
  });
});
