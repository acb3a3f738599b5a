import { advanceFollow, createFollow, updateChange, wasPushed } from './follow';

function createSnapshot(version, contentHash) {
  return {
    plan: { version, publishedAt: '2027-01-10', isSample: false },
    contentHash,
    entries: [],
  };
}

const follow = createFollow('baklali-142-7', createSnapshot('1', 'a'), 0);
const changedFollow = advanceFollow(follow, createSnapshot('2', 'b'));

test('a new version with the same hash is no change', () => {
  expect(advanceFollow(follow, createSnapshot('2', 'a')).change).toBeNull();
});

test('a later version keeps an earlier change and its pending alert', () => {
  const { change } = advanceFollow(changedFollow, createSnapshot('3', 'b'));

  expect(change).toMatchObject({ planVersion: '2', pendingAlertSince: '1' });
});

test('two unseen changes compare with what the user last saw', () => {
  const { change } = advanceFollow(changedFollow, createSnapshot('3', 'c'));

  expect(change.before.plan.version).toBe('1');
});

test('a change after a seen one compares with the seen version', () => {
  const seenFollow = updateChange(changedFollow, { isSeen: true });

  expect(advanceFollow(seenFollow, createSnapshot('3', 'c')).change.before.plan.version).toBe('2');
});

test('a reverted change compares with the version that it reverts', () => {
  const { change } = advanceFollow(changedFollow, createSnapshot('3', 'a'));

  expect(change.before.plan.version).toBe('2');
});

test.each([
  [[], false],
  [['1'], false],
  [['1.5'], true],
  [['2'], true],
])('pushes for %j cover the change from version 1 to 2: %s', (pushedVersions, expected) => {
  expect(wasPushed(changedFollow.change, pushedVersions)).toBe(expected);
});
