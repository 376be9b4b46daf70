// Generated from server/api/openapi.yaml by `npm run generate`. Do not edit.

export const limits = {
  "Latitude": {
    "minimum": -90,
    "maximum": 90
  },
  "Longitude": {
    "minimum": -180,
    "maximum": 180
  },
  "Title": {
    "minLength": 1,
    "maxLength": 80,
    "pattern": "\\S"
  },
  "EmailAddress": {
    "minLength": 3,
    "maxLength": 254
  },
  "Slug": {
    "minLength": 3,
    "maxLength": 40,
    "pattern": "^[a-z0-9-]+$"
  },
  "CampaignDescription": {
    "maxLength": 1000
  },
  "PickupInstructions": {
    "maxLength": 300
  },
  "RulesText": {
    "maxLength": 10000
  },
  "TimeZone": {
    "minLength": 1,
    "maxLength": 64
  },
  "AreaRadiusKm": {
    "minimum": 0.05,
    "maximum": 500
  },
  "MediaUrl": {
    "maxLength": 2048
  },
  "DropRadiusM": {
    "minimum": 10,
    "maximum": 200
  },
  "DropCoins": {
    "minimum": 1,
    "maximum": 1000
  },
  "QuestionPrompt": {
    "minLength": 1,
    "maxLength": 200,
    "pattern": "\\S"
  },
  "SliderValue": {
    "minimum": -1000000,
    "maximum": 1000000
  },
  "RewardCost": {
    "minimum": 1,
    "maximum": 1000000
  },
  "RewardStock": {
    "minimum": 0,
    "maximum": 1000000
  },
  "PerPlayerLimit": {
    "minimum": 0,
    "maximum": 1000
  },
  "Vector3": {
    "minItems": 3,
    "maxItems": 3
  },
  "EmailVerificationRequest": {
    "token": {
      "maxLength": 128
    },
    "code": {
      "maxLength": 32
    }
  },
  "GoogleSignInRequest": {
    "code": {
      "maxLength": 2048
    },
    "codeVerifier": {
      "maxLength": 128
    },
    "clientId": {
      "maxLength": 256
    },
    "redirectUri": {
      "maxLength": 512
    },
    "nonce": {
      "maxLength": 128
    }
  },
  "AppleSignInRequest": {
    "identityToken": {
      "maxLength": 8192
    },
    "authorizationCode": {
      "maxLength": 2048
    },
    "nonce": {
      "maxLength": 128
    },
    "displayName": {
      "maxLength": 200
    }
  },
  "JoinRequest": {
    "referralToken": {
      "maxLength": 256
    }
  },
  "QuestionOptionInput": {
    "label": {
      "maxLength": 80
    }
  },
  "QuestionInput": {
    "options": {
      "minItems": 2,
      "maxItems": 6
    },
    "correctOptionIndex": {
      "minimum": 0,
      "maximum": 5
    }
  },
  "DropCreation": {
    "questions": {
      "maxItems": 10
    }
  },
  "DropUpdate": {
    "questions": {
      "maxItems": 10
    }
  },
  "Answer": {
    "optionId": {
      "maxLength": 64
    }
  },
  "CompletionRequest": {
    "accuracyM": {
      "minimum": 0
    },
    "answers": {
      "maxItems": 10
    }
  }
} as const;
