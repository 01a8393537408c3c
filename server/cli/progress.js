const count = (number) => number.toLocaleString('en-US');

export const describeTotals = ({ rows, files, bytes }) =>
  `${count(rows)} rows and ${count(files)} files (${(bytes / 1e6).toFixed(1)} MB)`;

/** Runs `work(report)`, showing the totals last reported: in place on a terminal, and now and then in a log. */
export async function withProgress(title, work) {
  const { stderr } = process;
  const clearLine = stderr.isTTY ? '\r\x1b[K' : '';
  let totals;
  const show = () =>
    totals && stderr.write(`${clearLine}  ${describeTotals(totals)} so far${stderr.isTTY ? '' : '\n'}`);
  stderr.write(`${title}\n`);
  const timer = setInterval(show, stderr.isTTY ? 200 : 5000);
  try {
    return await work((latest) => (totals = latest));
  } finally {
    clearInterval(timer);
    stderr.write(clearLine);
  }
}
