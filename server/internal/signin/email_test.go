package signin_test

import (
	"net/http"
	"net/url"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"perambo.app/server/api"
	"perambo.app/server/internal/apitest"
	"perambo.app/server/internal/mail/mailtest"
	"perambo.app/server/internal/model"
)

const (
	email     = "ana@fans.test"
	wrongCode = "00000000"
)

func requestMail(server *apitest.Server, address string) *apitest.Response {
	return server.NewClient().Post("/auth/email", apitest.Object{"email": address})
}

func receiveMail(server *apitest.Server) mailtest.Message {
	requestMail(server, email).RequireStatus(http.StatusAccepted)
	return server.Mailbox.ListMessages(email)[0]
}

func verifyCode(server *apitest.Server, code string) *apitest.Response {
	return server.NewClient().Post("/auth/verify", apitest.Object{"email": email, "code": code})
}

func getLinkToken(t *testing.T, message mailtest.Message) string {
	t.Helper()
	link, err := url.Parse(message.Link)
	require.NoError(t, err)
	return link.Query().Get("token")
}

func verifyLink(t *testing.T, server *apitest.Server, message mailtest.Message) *apitest.Response {
	t.Helper()
	return server.NewClient().Post("/auth/verify", apitest.Object{"token": getLinkToken(t, message)})
}

func TestMailedLinkSignsIn(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	message := receiveMail(server)

	session := apitest.Decode[api.Session](verifyLink(t, server, message), http.StatusOK)

	assert.Contains(t, message.Link, apitest.PublicURL+"/sign-in?token=")
	actual := apitest.Decode[api.User](server.NewClient().WithToken(session.Token).Get("/me"), http.StatusOK)
	assert.Equal(t, email, actual.Email)
}

func TestMailedCodeSignsInAsPeopleTypeIt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := receiveMail(server).Code

	body := apitest.Object{"email": " Ana@Fans.TEST ", "code": code[:4] + " - " + code[4:]}
	session := apitest.Decode[api.Session](server.NewClient().Post("/auth/verify", body), http.StatusOK)

	assert.Equal(t, email, session.User.Email)
}

func TestFirstUserIsAPlayerWithTheDarkThemeAndEnglish(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	actual := apitest.Decode[api.Session](verifyCode(server, receiveMail(server).Code), http.StatusOK).User

	assert.Equal(t, api.RolePlayer, actual.Role)
	assert.Equal(t, api.ThemeDark, actual.Theme)
	assert.Equal(t, api.LocaleEn, actual.Locale)
}

func TestPortugueseRequestGetsPortugueseMailAndAccount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.NewClient().Post("/auth/email", apitest.Object{"email": email, "locale": "pt"}).RequireStatus(http.StatusAccepted)

	message := server.Mailbox.ListMessages(email)[0]
	assert.Contains(t, message.Subject, "é o seu código do Perambo")
	assert.Contains(t, message.Text, "Sua caçada está esperando")
	assert.Contains(t, message.HTML, "Entrar no Perambo")
	assert.Equal(t, api.LocalePt, apitest.Decode[api.Session](verifyCode(server, message.Code), http.StatusOK).User.Locale)
}

func TestSigningInAgainReturnsTheSameUser(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	organizer := server.NewUserWithEmail(model.RoleOrganizer, email)

	actual := apitest.Decode[api.Session](verifyCode(server, receiveMail(server).Code), http.StatusOK).User

	assert.Equal(t, organizer.User.ID, actual.ID)
	assert.Equal(t, api.RoleOrganizer, actual.Role)
}

func TestUsingTheCodeAlsoUsesUpTheLink(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	message := receiveMail(server)

	verifyCode(server, message.Code).RequireStatus(http.StatusOK)

	verifyCode(server, message.Code).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeSignInExpired)
	verifyLink(t, server, message).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeSignInExpired)
}

func TestSimultaneousUsesOfALinkStartOneSession(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	message := receiveMail(server)

	var successCount atomic.Int32
	var group sync.WaitGroup
	for range 10 {
		group.Go(func() {
			if verifyLink(t, server, message).Status == http.StatusOK {
				successCount.Add(1)
			}
		})
	}
	group.Wait()

	assert.EqualValues(t, 1, successCount.Load())
	assert.Equal(t, 1, server.CountRows("sessions"))
}

func TestOpeningTheLinkDoesNotUseItUp(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	message := receiveMail(server)

	server.NewClient().Get(message.Link)

	verifyLink(t, server, message).RequireStatus(http.StatusOK)
}

func TestChallengeWorksUntilFifteenMinutes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	message := receiveMail(server)

	server.Clock.Advance(15*time.Minute - time.Second)

	verifyCode(server, message.Code).RequireStatus(http.StatusOK)
}

func TestChallengeExpiresAfterFifteenMinutes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	message := receiveMail(server)

	server.Clock.Advance(15 * time.Minute)

	verifyCode(server, message.Code).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeSignInExpired)
	verifyLink(t, server, message).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeSignInExpired)
}

func TestFourWrongCodesKeepTheChallenge(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	message := receiveMail(server)

	for range 4 {
		verifyCode(server, wrongCode).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeInvalidSignInCode)
	}

	verifyCode(server, message.Code).RequireStatus(http.StatusOK)
}

func TestFiveWrongCodesInvalidateTheChallenge(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	message := receiveMail(server)

	for range 5 {
		verifyCode(server, wrongCode).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeInvalidSignInCode)
	}

	verifyCode(server, message.Code).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeSignInExpired)
	verifyLink(t, server, message).RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeSignInExpired)
}

func TestCodeOfOneAddressDoesNotOpenAnother(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	receiveMail(server)
	requestMail(server, "rui@fans.test").RequireStatus(http.StatusAccepted)

	response := verifyCode(server, server.Mailbox.ListMessages("rui@fans.test")[0].Code)

	response.RequireProblem(http.StatusUnprocessableEntity, api.ErrorCodeInvalidSignInCode)
}

func TestEarlierMailStillWorksAfterAResend(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	earlier := receiveMail(server)

	receiveMail(server)

	verifyCode(server, earlier.Code).RequireStatus(http.StatusOK)
}

func TestChallengeIsStoredHashed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	message := receiveMail(server)

	var stored string
	err := server.DB.Raw("SELECT c::text || encode(token_hash || code_hash, 'escape') FROM sign_in_challenges c").Scan(&stored).Error

	require.NoError(t, err)
	assert.NotContains(t, stored, message.Code)
	assert.NotContains(t, stored, getLinkToken(t, message))
}

func TestResponsesDoNotRevealWhetherAnAccountExists(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.NewUserWithEmail(model.RolePlayer, email)
	collectResponses := func(address string) []any {
		mailResponse := requestMail(server, address)
		codeResponse := server.NewClient().Post("/auth/verify", apitest.Object{"email": address, "code": wrongCode})
		return []any{mailResponse.Status, mailResponse.Body, codeResponse.Status, codeResponse.Body}
	}

	assert.Equal(t, collectResponses(email), collectResponses("stranger@fans.test"))
}

func TestMalformedAddressIsRejectedAtItsField(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, address := range []string{
		"ana", "ana@fans", "ana@@fans.test", "a b@fans.test", "Ana <ana@fans.test>", "ana@fans.test, rui@fans.test",
		"ana@fans.test\r\nBcc: rui@fans.test", "\u212Aate@fans.test",
	} {
		requestMail(server, address).RequireFieldError("email", api.FieldErrorCodeInvalid)
	}

	assert.Empty(t, server.Mailbox.ListMessages(""))
}

func TestExpiredChallengesAndNoncesArePurged(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	receiveMail(server)
	createNonce(server)
	server.Clock.Advance(15 * time.Minute)
	receiveMail(server)

	require.NoError(t, server.RunJob("purge-sign-in-challenges"))

	assert.Equal(t, 1, server.CountRows("sign_in_challenges"))
	assert.Zero(t, server.CountRows("sign_in_nonces"))
}
