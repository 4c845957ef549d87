package auth

import (
	"strings"

	"splitline/server/api"
	"splitline/server/internal/mail"
	"splitline/server/internal/model"
)

var codeMailTemplates = map[codePurpose]map[api.Locale]mail.Message{
	purposeInvitation: {
		api.LocaleEn: {
			Subject: "Join {club} on Splitline",
			Text: `Hi {name},

{club} added you to Splitline. Open the app, tap "I have an activation code" and enter:

Club code: {clubCode}
Email: {email}
Activation code: {code}

The code works once, within 14 days.
`,
		},
		api.LocaleEs: {
			Subject: "Únete a {club} en Splitline",
			Text: `Hola, {name}:

{club} te agregó a Splitline. Abre la app, toca "Tengo un código de activación" y escribe:

Código del club: {clubCode}
Correo: {email}
Código de activación: {code}

El código sirve una sola vez y vence en 14 días.
`,
		},
	},
	purposeReset: {
		api.LocaleEn: {
			Subject: "Reset your Splitline password",
			Text: `Hi {name},

Enter this code in Splitline to choose a new password for {club} ({clubCode}):

{code}

The code works once, within 1 hour. If you didn't ask for it, ignore this email and your password stays the same.
`,
		},
		api.LocaleEs: {
			Subject: "Restablece tu contraseña de Splitline",
			Text: `Hola, {name}:

Escribe este código en Splitline para elegir una nueva contraseña de {club} ({clubCode}):

{code}

El código sirve una sola vez y vence en 1 hora. Si no lo pediste, ignora este correo y tu contraseña seguirá igual.
`,
		},
	},
}

func formatCodeMail(purpose codePurpose, club model.Club, user model.User, code string) mail.Message {
	template := codeMailTemplates[purpose][user.Locale]
	replacer := strings.NewReplacer(
		"{name}", user.Name, "{email}", *user.Email, "{club}", club.Name, "{clubCode}", club.Code, "{code}", code)
	return mail.Message{To: *user.Email, Subject: replacer.Replace(template.Subject), Text: replacer.Replace(template.Text)}
}
