export const messageStrings = {
  inbox: {
    filters: {
      all: "All",
      unread: "Unread",
      video_today: "Video today",
      needs_reply: "Needs reply",
      archived: "Archived",
    },
    unreadFilter: "Unread {{total}}",
    unreadCount: "{{total}} unread",
    failedMessage: "Not delivered",
    noMatches: "No conversation matches. Clients without messages are under Clients.",
    empty: {
      all: "No conversations yet. Add a client to start.",
      unread: "Everything has been read.",
      video_today: "No video consults today.",
      needs_reply: "Everyone has had a reply.",
      archived: "Conversations of deleted clients are kept here.",
    },
    preview: {
      image: "Photo",
      audio: "Voice message",
      video: "Video clip",
      file: "File",
      call: "Phone call",
      missed_call: "Missed call",
      voicemail: "Voicemail",
      session: "Video consult",
    },
  },
  thread: {
    title: "Conversation",
    empty: "No messages yet. Write the first one below.",
    emptyMessage: "(empty message)",
    appTag: "App",
    smsTag: "SMS",
    automatic: "Automatic",
    sentEarlier: "Sent {{time}}, arrived later",
    status: { queued: "Queued", sent: "Sent", delivered: "Delivered" },
    unreadMark: "New",
    typing: "{{name}} is typing…",
    markDone: "Mark as done",
    loadingOlder: "Loading earlier messages…",
    olderNeedsConnection: "Earlier messages need a connection",
    olderFailed: "Load earlier messages",
    retryFailed: "{{failure}}. Retry",
    sendAgain: "Send again",
    nudgePrompt: "Not delivered yet. Text them",
    nudgeBody: "{{practice}} sent you a message. Read it at {{url}}",
    archived: "This client was deleted. The conversation is archived and can only be read.",
    noReplyNumber: "This sender has no number to reply to.",
  },
  failure: {
    opted_out: {
      label: "Not delivered: opted out",
      detail: "The client has opted out of texts. You can retry once they text START.",
    },
    invalid_number: {
      label: "Not delivered: not a mobile",
      detail: "This number is a landline or does not exist. Check the client's number.",
    },
    sender_not_hosted: {
      label: "Not sent: number not set up",
      detail:
        "Your provider does not host the practice's texting number. Tell whoever runs Longlead for your practice.",
    },
    sender_not_registered: {
      label: "Not sent: number not registered",
      detail:
        "The practice's texting number is not registered with the carriers. Tell whoever runs Longlead for your practice.",
    },
    filtered: {
      label: "Not delivered: blocked by carrier",
      detail: "The client's carrier filtered this text. Reword it, or phone the client.",
    },
    content_rejected: {
      label: "Not delivered: too large",
      detail:
        "The carrier refused this text's size or type. Send something smaller, or use app chat.",
    },
    account_problem: {
      label: "Not sent: provider account problem",
      detail:
        "The practice's provider account needs attention. Once it is fixed, copy the text into a new message.",
    },
    throttled: {
      label: "Not sent: provider busy",
      detail: "The provider stayed too busy. Copy the text into a new message later.",
    },
    unreachable: {
      label: "Not delivered: phone unreachable",
      detail:
        "The client's phone could not be reached. Copy the text into a new message, or phone them.",
    },
    provider_unavailable: {
      label: "Not sent: provider not answering",
      detail: "The provider did not answer for an hour. Copy the text into a new message.",
    },
    unconfirmed: {
      label: "May have been sent",
      detail:
        "The provider did not say whether this text went. If you send it again, the client may get it twice.",
    },
    identity_changed: {
      label: "Not sent: sending number changed",
      detail:
        "The practice's texting number changed while this waited. Copy the text into a new message.",
    },
    client_deleted: {
      label: "Not sent: client deleted",
      detail: "The client was deleted before this text went.",
    },
    discarded: { label: "Not sent", detail: "This text was discarded before a phone sent it." },
  },
  composer: {
    label: "Message",
    placeholder: { app: "Message {{name}}", sms: "Text {{name}}" },
    caption: "Caption",
    send: "Send",
    switchTo: { app: "Use app chat", sms: "Use SMS" },
    addPhoto: "Add photo",
    takePhoto: "Take a photo",
    choosePhoto: "Choose from library",
    removeAttachment: "Remove attachment",
    unreadablePhoto: "That file is not a photo that can be read. Choose another.",
    photoTooLarge: "A photo can be at most {{megabytes}} MB.",
    record: "Record voice message",
    stopRecording: "Stop recording",
    cancelRecording: "Cancel recording",
    slideToCancel: "‹ Slide to cancel",
    recordingTooShort: "Hold the microphone while you speak, or tap it to start and stop.",
    optedOut:
      'This client opted out of texts by replying "{{keyword}}". They can text START to get texts again.',
    optedOutOfTexts:
      'This client opted out of texts by replying "{{keyword}}". App chat still works.',
    mmsUnsupported:
      "Your provider cannot send photos or voice by text. Remove the attachment, or invite the client to the app.",
    storageFull:
      "This device's storage is full, so nothing was sent. Free some space and try again.",
  },
  media: {
    image: "Photo",
    audio: "Voice message",
    video: "Video clip",
    viewPhoto: "View photo",
    zoomIn: "Zoom in",
    zoomOut: "Zoom out",
    playVoice: "Play voice message, {{duration}}",
    pauseVoice: "Pause voice message",
    playVideo: "Play video clip",
    playAfterConsult: "Play this after the consult",
    saveFile: "Save {{extension}} file",
    uploading: "Uploading",
    download: { pending: "Fetching attachment…", failed: "The attachment could not be fetched" },
  },
  deviceText: {
    finishOnPhone: "Finish on your phone",
    finishOnPhoneText:
      "This text goes from your mobile number, and this device cannot send it. Open Longlead on your phone, where it is ready to send.",
    sendNow: "Send from this phone",
    openElsewhere: "Open on your other device",
    waitingForColleague: "Waiting for their phone",
    banner_one: "Your text to {{name}} has not gone yet.",
    banner_other: "{{count}} of your texts have not gone yet. The first is to {{name}}.",
    askTitle: "Did the text go?",
    askText: "Your phone does not tell Longlead. Check its messages if you are not sure.",
    askLater: "Ask me later",
    wasSent: "Yes, it was sent",
    wasNotSent: "No, not yet",
    repliesTitle: "Replies go to your phone",
    repliesText:
      "The client saw your mobile number, so their reply arrives in your phone's messages and not in Longlead.",
  },
  outbox: {
    status: {
      connecting: "Connecting",
      online: "Online",
      sending: "Sending",
      offline: "Offline",
      attention: "Needs attention",
    },
    openList: "{{status}}. Show unsent messages",
    title: "Unsent messages",
    empty: "Everything has been sent.",
    editTitle: "Edit unsent message",
    messageLabel: "Message text",
    review: "Not sent. Review",
    discardTitle: "Discard this message?",
    stale: "This has waited for more than 24 hours. Check that it still holds before it goes.",
    newRoute: "It would now go as: {{route}}.",
    unreadable: "The attachment could not be read from this device.",
    resend: {
      stale: "Send now",
      route_changed: "Send that way",
      failed: "Retry",
      refused: "Retry",
    },
  },
};
