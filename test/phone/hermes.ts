const { formatToParts } = Intl.DateTimeFormat.prototype;

/** On iOS, Hermes splits "GMT+2" into parts and labels its digits as minutes (facebook/hermes#1601). */
export function imitateMislabelledParts(timeZone) {
  const types = ['timeZoneName', 'literal', 'minute', 'minute', 'literal'];
  const splitZoneName = (name) =>
    name.split(/(\W)/).map((value, index) => ({ type: types[index], value }));
  return jest
    .spyOn(Intl.DateTimeFormat.prototype, 'formatToParts')
    .mockImplementation(function (date) {
      const formatter = new Intl.DateTimeFormat('en-US', { ...this.resolvedOptions(), timeZone });
      return formatToParts
        .call(formatter, date)
        .flatMap((part) => (part.type === 'timeZoneName' ? splitZoneName(part.value) : part));
    });
}

/** On Hermes, `new Date(date.toLocaleString())` is invalid (facebook/hermes#865). */
export function imitateUnparsedLocaleString() {
  return jest.spyOn(Date.prototype, 'toLocaleString').mockReturnValue('unparsable');
}
