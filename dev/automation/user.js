const escapeRegExp = (text) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

// A row's accessible name continues with its description.
const createPrefixPattern = (text) => new RegExp(`^${escapeRegExp(text)}(?![a-z])`);

/** Operates the preview in `page` as a user does: by the roles and names of its controls. */
export function createUser(page, inbox) {
  /** `name` is a pattern or the first words of the name. An open sheet comes last in the page. */
  function getControl(name, role = 'button') {
    const pattern = typeof name === 'string' ? createPrefixPattern(name) : name;
    return page.getByRole(role, { name: pattern }).last();
  }

  const getField = (label) => page.getByLabel(label, { exact: true }).filter({ visible: true });
  const getText = (text) => page.getByText(text).filter({ visible: true }).last();
  const enterText = (label, text) => getField(label).first().fill(text);

  async function pressButtons(...names) {
    for (const name of names) await getControl(name).click();
  }

  /** `file` is a path, or `{ name, mimeType, buffer }`. */
  async function chooseFile(buttonName, file) {
    const [fileChooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      pressButtons(buttonName),
    ]);
    await fileChooser.setFiles(file);
  }

  /** Submits `email` on the open SignIn screen, and returns the code from the inbox. */
  async function requestCode(email) {
    const earlierMails = await inbox.listMails(email);
    await enterText('E-mail address', email);
    await pressButtons('Send code');
    const mail = await inbox.waitForMail(email, earlierMails.length);
    return mail.text.match(/\d{6}/)[0];
  }

  return {
    getControl,
    getField,
    getText,
    enterText,
    pressButtons,
    chooseFile,
    requestCode,
    signIn: async (email) => enterText('6-digit code', await requestCode(email)),
    selectTab: (name) => getControl(name, 'tab').click(),
    selectOption: (name) => getControl(name, 'radio').click(),
    getPdfPages: () => page.frameLocator('iframe:visible').locator('canvas'),
    async startRecording() {
      await getControl('Everyone present agreed', 'checkbox').click();
      await pressButtons('Start recording');
      await getControl('Pause').waitFor();
    },
  };
}
