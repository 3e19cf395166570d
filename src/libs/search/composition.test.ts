import { listCommittedPrefixes } from './composition';

describe('listCommittedPrefixes', () => {
  it.each([
    ['今ㄊㄧ', ['今']],
    ['今ㄊㄧㄢ ㄅㄨˋ', ['今']],
    ['cat ㄇㄠ', ['cat']],
    ['ㄐㄧㄣ', ['']],
    ['おつk', ['おつ']],
    ['おつｋ', ['おつ']],
    ['今tian', ['今']],
    ['月よb', ['月よ', '月']],
  ])('removes the unfinished end of %s', (query, expected) => {
    expect(listCommittedPrefixes(query)).toEqual(expected);
  });

  it.each(['monday', '今天', 'ねこ', '猫 dog'])('treats %s as finished', query => {
    expect(listCommittedPrefixes(query)).toEqual([]);
  });
});
