export const callStrings = {
  calls: {
    title: "Phone call", call: "Call", openDialer: "Open dialer", number: "Phone number", deleteDigit: "Delete digit", withheld: "Withheld number",
    clientWithPets: "{{name}}, with {{pets}}", clientWillSee: "{{name}} will see", theyWillSee: "They will see", howToShowPractice: "How to show the practice",
    routeHint: { provider: "Your mobile rings first. Answer it and press 1 to be connected.", device: "Your phone's own dialer places this call." },
    filters: { all: "All", missed: "Missed" },
    empty: { all: "No calls yet. Open the dialer, or call from a client.", missed: "No missed calls." },
    ringingMember: "Ringing your mobile", callingClient: "Calling the client", ringing: "Ringing", connected: "Connected", inProgress: "In progress", onOwnPhone: "Calling from your phone",
    talked: "Talked for {{duration}}", missed: "Missed call", unverifiedPickup: "Picked up, perhaps by a voicemail",
    outcome: {
      completed: "Answered", no_answer: "No answer", busy: "Busy", member_no_answer: "Not connected, client not rung", cancelled: "Cancelled",
      unverified: "Outcome not recorded", caller_id_refused: "Caller ID refused", failed: "The call could not be placed",
    },
    refusal: {
      practice: "The provider refused to show the practice's number, so the client was not rung. You can call from your own phone, which shows your mobile number.",
      mobile: "The provider cannot show your mobile number, so the client was not rung. Your own phone can place this call.",
    },
    actor: { in: "{{name}} answered", out: "{{name}} called" }, direction: { in: "Incoming call", out: "Outgoing call" }, memberLabel: { in: "Answered by", out: "Called by" },
    shownAs: "Shown as {{identity}}", callerId: "Shown to the client", callsShow: "Calls show {{identity}} {{number}}",
    hangUp: "Hang up", showCall: "Show call", callBack: "Call back", callBackName: "Call back {{name}}", callBackAs: "Call back as {{identity}}", callFromOwnPhone: "Call from my phone",
    note: "Note", noteTitle: "Call note", addNote: "Add a note", editNote: "Edit note",
    voicemailDownload: { pending: "Fetching voicemail…", failed: "The voicemail could not be fetched" },
    report: { title: "How did it go?", minutes: "Minutes talked (optional)", minutesError: "Enter whole minutes, like 5.", completed: "We talked", cancelled: "I did not call" },
  },
};
