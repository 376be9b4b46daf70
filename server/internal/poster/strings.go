package poster

import "perambo.app/server/internal/model"

type posterStrings struct {
	Tagline     string
	ScanHeading string
	Steps       [3]string
	CodePrompt  string
	Prizes      string
	MoreFormat  string
	Safety      string
}

var stringsByLocale = map[model.Locale]posterStrings{
	model.LocaleEnglish: {
		Tagline:     "AR treasure hunt",
		ScanHeading: "Scan to play",
		Steps: [3]string{
			"Point your phone’s camera at the code and join for free.",
			"Walk to the drops on the map and open them in AR.",
			"Trade the coins you collect for real prizes.",
		},
		CodePrompt: "Or type this code in the Perambo app",
		Prizes:     "Prizes",
		MoreFormat: "+%d more in the app",
		Safety:     "Watch your surroundings while you play. Prizes are available while supplies last.",
	},
	model.LocalePortuguese: {
		Tagline:     "Caça ao tesouro em RA",
		ScanHeading: "Escaneie e jogue",
		Steps: [3]string{
			"Aponte a câmera do celular para o código e entre de graça.",
			"Caminhe até os drops do mapa e abra cada um em RA.",
			"Troque as moedas que juntar por prêmios de verdade.",
		},
		CodePrompt: "Ou digite este código no app Perambo",
		Prizes:     "Prêmios",
		MoreFormat: "+%d no app",
		Safety:     "Preste atenção ao seu redor enquanto joga. Prêmios válidos enquanto durar o estoque.",
	},
}
