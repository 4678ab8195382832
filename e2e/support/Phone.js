const { expect } = require("@playwright/test");
const { createInstance } = require("i18next");

/** Drives the app as a user does. `t` gives the app's own wording in the phone's language. */
class Phone {
  constructor(page, language = "en") {
    const translation = require(`../../src/i18n/locales/${language}.json`);
    const i18n = createInstance();
    i18n.init({ lng: language, resources: { [language]: { translation } }, initAsync: false });
    this.page = page;
    this.t = i18n.t;
    this.sheet = page.getByRole("dialog");
  }

  findText(text) {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  findButton(name) {
    return this.page.getByRole("button", { name }).first();
  }

  async tapButton(name) {
    await this.findButton(name).click();
  }

  async tapInSheet(name) {
    await this.sheet.getByRole("button", { name }).click();
  }

  async confirmSheet(name) {
    await this.tapInSheet(name);
    await expect(this.sheet).toBeHidden();
  }

  async openTab(name) {
    await this.page.getByRole("tab", { name }).click();
  }

  async goBack() {
    await this.page.getByRole("button", { name: this.t("common.back"), exact: true }).click();
  }

  async chooseFile(file) {
    const chooserOpened = this.page.waitForEvent("filechooser");
    await this.tapButton(this.t("import.choose"));
    await (await chooserOpened).setFiles(file);
  }

  async chooseOption(label, option, { isSearchable = false } = {}) {
    await this.page.getByLabel(`${label}:`).click();
    if (isSearchable) await this.page.getByPlaceholder(this.t("common.search")).fill(option);
    await this.page.getByLabel(option, { exact: true }).click();
  }

  async signIn(email, decision = "Allow") {
    const popupOpened = this.page.waitForEvent("popup");
    await this.page.getByRole("button").first().click();
    const popup = await popupOpened;
    await popup.getByLabel("Or any email").fill(email);
    await popup.getByRole("button", { name: decision }).click({ noWaitAfter: true });
  }

  async submitWorkbookForm(form, text) {
    await this.tapButton(this.t(`workbooks.${form}.title`));
    await this.sheet.getByRole("textbox").fill(text);
    await this.tapInSheet(this.t(`workbooks.${form}.submit`));
  }

  async waitForLeaveTab() {
    await expect(this.findButton(this.t("form.title"))).toBeVisible();
    await expect(this.sheet).toBeHidden();
  }

  async openWorkbook(email, spreadsheet) {
    await this.signIn(email);
    await this.submitWorkbookForm("connect", spreadsheet.id);
    await this.waitForLeaveTab();
  }

  async pickDates({ startDate, endDate }) {
    for (const [name, date] of Object.entries({ startDate, endDate })) {
      await this.tapButton(this.t(`form.${name}`));
      await this.sheet.locator("input").fill(date);
      await this.confirmSheet(this.t("common.done"));
    }
  }

  async fillRequest(range) {
    await this.tapButton(this.t("form.title"));
    await this.pickDates(range);
  }
}

module.exports = Phone;
