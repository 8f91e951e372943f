/**
 * A sentence about the facts that match `factPattern`, without its full stop. The server rejects
 * `english` if it contains a name or number that those facts do not.
 */
export type SampleSentence = [factPattern: RegExp, english: string, french: string];
