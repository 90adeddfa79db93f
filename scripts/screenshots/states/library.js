const openLibrary = async phone => {
  await phone.openTab('Tools');
  await phone.pressButton(/^Library/);
};

export default [
  {name: 'list', prepare: openLibrary, expectedText: 'Library'},
  {
    name: 'updated',
    prepare: async phone => {
      await phone.triggerEvent('Set the article source');
      await openLibrary(phone);
    },
    expectedText: /^Updated /,
  },
  {
    name: 'update-failed',
    prepare: async phone => {
      await phone.triggerEvent('Set the article source');
      await phone.triggerEvent('Fail article updates');
      await openLibrary(phone);
    },
    expectedText: 'Couldn’t update',
  },
  {
    name: 'no-match',
    prepare: async phone => {
      await openLibrary(phone);
      await phone.typeText('Search the library', 'xylophone');
    },
    expectedText: 'No matching articles',
  },
  {
    name: 'article',
    prepare: async phone => {
      await openLibrary(phone);
      await phone.typeText('Search the library', 'your grade');
      await phone.pressButton(/^How your grade works/);
    },
    expectedText: 'What to do',
  },
];
