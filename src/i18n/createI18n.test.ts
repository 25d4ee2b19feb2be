let createI18n;

// Hermes has no Intl.PluralRules.
beforeAll(async () => {
  delete Intl.PluralRules;
  ({ createI18n } = await import('./createI18n'));
});

test.each([
  [2, 'عضوان'],
  [5, '5 أعضاء'],
  [20, '20 عضوًا'],
])(
  'Arabic has its own plural form for %i on an engine without Intl.PluralRules',
  (count, expected) => {
    expect(createI18n('ar').t('groups:memberCount', { count })).toBe(expected);
  },
);

test.each(['<script>', '%s{{x}}', '{{link}}', '$t(common:back)', '$& $1'])(
  'the title %s stays text',
  title => {
    const message = createI18n('en').t('groups:inviteMessage', {
      title,
      link: 'LINK',
      code: 'CODE',
    });
    expect(message).toBe(`Join “${title}” on Halqa and let’s read together:\nLINK\nCode: CODE`);
  },
);
