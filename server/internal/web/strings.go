package web

import "perambo.app/server/internal/model"

type message struct {
	Title, Body, Hint string
}

type siteStrings struct {
	Home, SignIn, Staff, NotFound, Unavailable, HasEnded message
	// Legal has an entry for each of legalPageNames.
	Legal map[string]message

	Open, GetApp, Language, Live, Ended, Invited string
	StartsFormat, CoinsFormat, Coins, Prizes     string
	CodeLabel, InviteCodeLabel, CodeHint         string
	Terms, Privacy, DeleteAccount, Updated       string
}

var stringsByLocale = map[model.Locale]siteStrings{
	model.LocaleEnglish: {
		Home: message{
			Title: "Your city is a treasure hunt",
			Body:  "Walk to hidden drops, open them in AR and trade your coins for real prizes.",
			Hint:  "Scan a campaign’s QR code to join, or try the demo wherever you are.",
		},
		SignIn: message{
			Title: "Finish signing in",
			Body:  "Open this link in Perambo and you’re in.",
			Hint:  "Is Perambo on another device? Type the code from the same email there.",
		},
		Staff: message{
			Title: "Join the prize desk",
			Body:  "An organizer invited you to hand over prizes. Open the invitation in Perambo to accept it.",
			Hint:  "Just installed the app? Come back and open this link again.",
		},
		NotFound: message{
			Title: "We can’t find this campaign",
			Body:  "The link may be incomplete, or the campaign hasn’t been published yet.",
			Hint:  "Scan the QR code again, or ask the organizer for a new link.",
		},
		Unavailable: message{
			Title: "We can’t load this campaign",
			Body:  "The problem is on our side, and your link is fine.",
			Hint:  "Reload this page in a moment.",
		},
		HasEnded: message{Title: "This campaign has ended", Body: "Did you play? Open the app to see your prizes and codes."},
		Legal: map[string]message{
			"terms":          {Title: "Terms of use", Body: "The rules for playing and running campaigns on Perambo."},
			"privacy":        {Title: "Privacy policy", Body: "What Perambo stores about you, why, and for how long."},
			"delete-account": {Title: "Delete your account", Body: "How to delete your Perambo account, and what happens to your data."},
		},
		Open: "Open in Perambo", GetApp: "Don’t have the app yet?", Language: "Language",
		Live: "Live now", Ended: "Ended", Invited: "A friend invited you to this hunt",
		StartsFormat: "Starts %s, %s", CoinsFormat: "Coins to collect: %d", Coins: "Coins", Prizes: "Prizes",
		CodeLabel: "Campaign code", InviteCodeLabel: "Your invitation code", CodeHint: "In the app, tap Scan QR, then Enter a code.",
		Terms: "Terms", Privacy: "Privacy", DeleteAccount: "Delete account", Updated: "Last updated in January 2027",
	},
	model.LocalePortuguese: {
		Home: message{
			Title: "Sua cidade é uma caça ao tesouro",
			Body:  "Caminhe até drops escondidos, abra cada um em RA e troque suas moedas por prêmios de verdade.",
			Hint:  "Escaneie o QR code de uma campanha para participar ou teste a demo onde você estiver.",
		},
		SignIn: message{
			Title: "Falta pouco para entrar",
			Body:  "Abra este link no Perambo e pronto.",
			Hint:  "O Perambo está em outro aparelho? Digite lá o código que veio no mesmo e-mail.",
		},
		Staff: message{
			Title: "Entre para a equipe de prêmios",
			Body:  "Um organizador convidou você para entregar prêmios. Abra o convite no Perambo para aceitar.",
			Hint:  "Acabou de instalar o app? Volte e abra este link de novo.",
		},
		NotFound: message{
			Title: "Não encontramos esta campanha",
			Body:  "O link pode estar incompleto, ou a campanha ainda não foi publicada.",
			Hint:  "Escaneie o QR code de novo ou peça um novo link ao organizador.",
		},
		Unavailable: message{
			Title: "Não foi possível carregar a campanha",
			Body:  "O problema é do nosso lado, e o seu link continua valendo.",
			Hint:  "Recarregue esta página em instantes.",
		},
		HasEnded: message{Title: "Esta campanha terminou", Body: "Você jogou? Abra o app para ver seus prêmios e códigos."},
		Legal: map[string]message{
			"terms":          {Title: "Termos de uso", Body: "As regras para jogar e organizar campanhas no Perambo."},
			"privacy":        {Title: "Política de privacidade", Body: "O que o Perambo guarda sobre você, por que e por quanto tempo."},
			"delete-account": {Title: "Excluir sua conta", Body: "Como excluir sua conta do Perambo e o que acontece com seus dados."},
		},
		Open: "Abrir no Perambo", GetApp: "Ainda não tem o app?", Language: "Idioma",
		Live: "No ar", Ended: "Encerrada", Invited: "Você recebeu um convite para esta caçada",
		StartsFormat: "Começa em %s, às %s", CoinsFormat: "Moedas em jogo: %d", Coins: "Moedas", Prizes: "Prêmios",
		CodeLabel: "Código da campanha", InviteCodeLabel: "Seu código de convite", CodeHint: "No app, toque em Ler QR e depois em Digitar um código.",
		Terms: "Termos", Privacy: "Privacidade", DeleteAccount: "Excluir conta", Updated: "Atualizado em janeiro de 2027",
	},
}
