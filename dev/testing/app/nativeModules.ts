const EMITTER_METHODS = {
  addListener: () => {},
  removeListeners: () => {},
  getConstants: () => ({}),
};

/** What the native side keeps when the app's process ends. */
export const nativeState = {
  storedItems: new Map<string, string>(),
  secrets: new Map<string, string>(),
  displayedAlerts: new Map<string, {id: string; title: string}>(),
  triggers: new Map<string, object>(),
  finishedTaskIds: [] as string[],
  /** The pressed alert that launches the app. It is reported once. */
  launchingAlerts: [] as object[],
};

const {storedItems, secrets, displayedAlerts, triggers} = nativeState;

/** The iOS modules under the libraries' own JavaScript, by their registered names. */
export const NATIVE_MODULES = {
  RNAsyncStorage: {
    getKeys: async () => [...storedItems.keys()],
    getValues: async (_name, keys) =>
      keys.map(key => ({key, value: storedItems.get(key) ?? null})),
    setValues: async (_name, items) =>
      items.filter(({key, value}) => storedItems.set(key, value)),
    removeValues: async (_name, keys) =>
      keys.forEach(key => storedItems.delete(key)),
  },
  RNKeychainManager: {
    ...EMITTER_METHODS,
    getGenericPasswordForOptions: async ({service}) =>
      secrets.has(service) && {service, password: secrets.get(service)},
    setGenericPasswordForOptions: async ({service}, _username, password) =>
      secrets.set(service, password) && {service},
    resetGenericPasswordForOptions: async ({service}) =>
      secrets.delete(service),
  },
  NotifeeApiModule: {
    ...EMITTER_METHODS,
    getNotificationSettings: async () => ({authorizationStatus: 1, ios: {}}),
    getInitialNotification: async () =>
      nativeState.launchingAlerts.pop() ?? null,
    displayNotification: async alert =>
      void displayedAlerts.set(alert.id, alert),
    getDisplayedNotifications: async () =>
      [...displayedAlerts].map(([id, notification]) => ({id, notification})),
    cancelDisplayedNotification: async id => void displayedAlerts.delete(id),
    createTriggerNotification: async ({id}, trigger) =>
      void triggers.set(id, trigger),
    getTriggerNotificationIds: async () => [...triggers.keys()],
    cancelTriggerNotificationsWithIds: async ids =>
      ids.forEach(id => triggers.delete(id)),
    cancelAllNotifications: async () =>
      [displayedAlerts, triggers].forEach(items => items.clear()),
  },
  RNBackgroundFetch: {
    ...EMITTER_METHODS,
    configure: async () => 2,
    finish: taskId => nativeState.finishedTaskIds.push(taskId),
  },
  RNCNetInfo: {
    ...EMITTER_METHODS,
    configure: () => {},
    getCurrentState: async () => ({
      type: 'wifi',
      isConnected: true,
      details: {},
    }),
  },
  RNLocalize: {
    getLocales: () => [
      {
        languageTag: 'en-IN',
        languageCode: 'en',
        countryCode: 'IN',
        isRTL: false,
      },
    ],
  },
  RNHapticFeedback: {trigger: () => {}},
  RNShare: EMITTER_METHODS,
  RNCClipboard: EMITTER_METHODS,
};
