import assert from 'node:assert/strict';
import { readGroup, readMembers, readUnits } from './readState';

function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Throws if the stored group breaks an invariant listed in docs/data.md. */
export async function assertGroupInvariants(groupId: string): Promise<void> {
  const [group, units, members] = await Promise.all([
    readGroup(groupId),
    readUnits(groupId),
    readMembers(groupId),
  ]);
  const countUnits = (status: string): number =>
    units.filter(unit => unit.status === status).length;

  let nextPage = 1;
  for (const { startPage, endPage, index, pagesRead, status, holderId } of units) {
    const name = `unit ${startPage}`;
    const pageCount = endPage - startPage + 1;
    assert.equal(startPage, nextPage, `${name} leaves a gap or overlaps`);
    assert.ok(pageCount >= 1 && pagesRead >= 0 && pagesRead <= pageCount, `${name} range`);
    assert.equal(status === 'done', pagesRead === pageCount, `${name} status`);
    if (status === 'free') assert.ok(holderId === null && pagesRead === 0, `${name} is not reset`);
    if (status === 'taken') {
      const holder = members.find(member => member.userId === holderId);
      assert.ok(holder?.heldUnitIds.includes(String(startPage)), `${name} holder`);
    }
    const indexPagesRead = sum(units.map(unit => (unit.index === index ? unit.pagesRead : 0)));
    assert.equal(group.pagesReadByIndex[index] ?? 0, indexPagesRead, `pagesReadByIndex.${index}`);
    nextPage = endPage + 1;
  }
  assert.equal(nextPage - 1, group.totalPages, 'totalPages');

  assert.equal(group.pagesRead, sum(units.map(unit => unit.pagesRead)), 'pagesRead');
  assert.equal(group.unitCount, units.length, 'unitCount');
  assert.equal(group.freeUnitCount, countUnits('free'), 'freeUnitCount');
  assert.equal(group.doneUnitCount, countUnits('done'), 'doneUnitCount');
  assert.equal(group.memberCount, members.length, 'memberCount');

  for (const { userId, heldUnitIds } of members) {
    for (const unitId of heldUnitIds) {
      const heldUnit = units.find(unit => String(unit.startPage) === unitId);
      assert.equal(heldUnit?.holderId, userId, `heldUnitIds lists unit ${unitId}`);
    }
  }
  const creators = members.filter(member => member.role === 'creator');
  assert.equal(creators.map(member => member.userId).join(), group.creatorId, 'creator role');

  if (group.status === 'completed') {
    assert.equal(group.pagesRead, group.totalPages, 'pagesRead of a completed group');
    assert.ok(
      members.some(member => member.userId === group.closingHolderId),
      'closingHolderId is not a member',
    );
  }
}
