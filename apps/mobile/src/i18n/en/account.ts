export const accountStrings = {
  signIn: {
    tagline: "Stay close to your clients and their animals, from wherever you are.",
    chatTitle: "Chat and text",
    chatDetail: "One inbox for the whole team, even offline",
    callsTitle: "Phone calls",
    callsDetail: "Always know which number the client sees",
    videoTitle: "Video consults",
    videoDetail: "For patients with a confirmed relationship",
    action: "Sign in with your network",
    footnote:
      "Free for veterinarians and support staff who belong to a veterinary professional network.",
    expired: "Please sign in again. Anything you had not sent is kept for you.",
    notCompleted: "The sign-in was not completed. Try again.",
    popupBlocked:
      "Your browser blocked the sign-in window. Allow pop-ups for this site and try again.",
  },
  practices: {
    title: "Choose a practice",
    text: "Where are you working today, {{name}}?",
    noneTitle: "No practice yet",
    noneText:
      "Your membership is active, but no practice has added you. Ask whoever runs Longlead for your practice, and give them your network ID.",
    signedInAs: "Signed in as",
    networkId: "Network ID",
    checkAgain: "Check again",
  },
  signOut: {
    action: "Sign out",
    title: "Sign out?",
    text: "This removes your conversations and photos from this device.",
    unsentWarning_one:
      "You have 1 unsent message, draft or note on this device. Signing out deletes it.",
    unsentWarning_other:
      "You have {{count}} unsent messages, drafts or notes on this device. Signing out deletes them.",
  },
  settings: {
    signedInAs: "{{initials}}, {{member}} at {{practice}}",
    tiers: {
      full: "Veterinarian, full membership",
      limited: "Veterinarian, limited membership",
      support: "Support staff",
    },
    timezone: "Times are shown in {{zone}}",
    switchPractice: "Switch practice",
    switchWarning_one:
      "1 message has not been sent. It will wait until you return to this practice.",
    switchWarning_other:
      "{{count}} messages have not been sent. They will wait until you return to this practice.",
    whatClientsSee: "What clients see",
    howToSetUp: "How to get set up",
    caller: {
      title: "Caller validation",
      ready: "Calls show {{number}}",
      missing: "Calls show your mobile number",
      readyTag: "Validated",
      missingTag: "Not validated",
    },
    callerHelp:
      "Ask whoever runs Longlead for your practice to validate the practice's number with your phone provider. The provider rings that number with a code. After that, calls show the practice.",
    texting: {
      title: "Texting number",
      ready: "Texts come from {{number}}",
      missing: "Texts go from your own phone",
      readyTag: "Set up",
      missingTag: "Not set up",
    },
    textingHelp:
      "Ask whoever runs Longlead for your practice to get a texting number from your phone provider, or landline texting for the number you have. After that, texts show the practice and replies arrive here.",
    takeCalls: "Take practice calls",
    takeCallsDetail: "Calls to the practice ring your mobile, even with Longlead closed.",
    takeCallsNeedsMobile: "Confirm your mobile number first.",
    takeCallsNeedsProvider: "Your practice has not connected a phone provider.",
    contacts: "Show who is calling",
    contactsDetail:
      "Keeps recently active clients in this phone's contacts, which may sync to your own account. They are removed when you switch this off or sign out.",
    contactsUnsupported:
      "A browser cannot add clients to your phone's contacts. Use Longlead on your phone.",
  },
  mobile: {
    title: "Your mobile",
    text: "Calls ring your mobile first, so we confirm it with a code by text.",
    none: "No number yet",
    confirmed: "Confirmed",
    add: "Add number",
    sendCode: "Text me a code",
    codeTitle: "Enter the code",
    codeText: "We texted 6 digits to {{number}}.",
    code: "Code",
    confirm: "Confirm",
    newCode: "Get a new code",
  },
  notifications: {
    title: "Notifications",
    channelName: "Clients",
    allow: "Allow notifications",
    tapToOpen: "Tap to open it in Longlead.",
    kinds: {
      message: "New messages",
      call: "Incoming calls",
      waiting: "Clients waiting for video",
    },
    titles: {
      message: "New message",
      call: "Incoming call",
      waiting: "A client is waiting for video",
    },
    permission: {
      denied: "Notifications are blocked.",
      undetermined: "Notifications are not allowed yet.",
      unsupported: "This browser cannot show notifications.",
    },
    deniedWarning: "Incoming chats will only appear while the app is open.",
    closedApp:
      "Notifications arrive only while Longlead is running. While it is closed or asleep, messages wait in the Inbox.",
  },
};
