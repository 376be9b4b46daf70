package ledger_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"perambo.app/server/internal/apitest"
	"perambo.app/server/internal/ledger"
)

// verifyAfter returns the discrepancies after statement has changed a consistent ledger, in which
// one player has earned 150 coins and spent 100.
func verifyAfter(t *testing.T, statement string) []ledger.Discrepancy {
	t.Helper()
	server := apitest.NewServer(t)
	live := server.NewLiveCampaign()
	live.NewPlayerWithCoins(150).ClaimRedemption(live.AddReward())
	server.RequireConsistentLedger()
	require.NoError(t, server.DB.Exec(statement).Error)

	discrepancies, err := ledger.Verify(t.Context(), server.DB)
	require.NoError(t, err)
	return discrepancies
}

func TestVerifyNamesEachKindOfDiscrepancy(t *testing.T) {
	t.Parallel()
	for _, test := range []struct{ name, statement, expected string }{
		{"balance", "UPDATE memberships SET coin_balance = 51", `^coin_balance of membership \S+: expected 50, actual 51$`},
		{"stock", "UPDATE rewards SET claimed = 0", `^claimed of reward \S+: expected 1, actual 0$`},
		{"entry without a completion", "DELETE FROM completions", `^drop entry with ref_id \S+: expected 0, actual 150$`},
		{"wrong amount", "UPDATE redemptions SET cost = 90", `^redeem entry with ref_id \S+: expected -90, actual -100$`},
		{
			"missing refund", "WITH r AS (UPDATE rewards SET claimed = 0) UPDATE redemptions SET status = 'expired'",
			`^refund entry with ref_id \S+: expected 100, actual 0$`,
		},
	} {
		t.Run(test.name, func(t *testing.T) {
			t.Parallel()

			actual := verifyAfter(t, test.statement)

			require.Len(t, actual, 1)
			assert.Regexp(t, test.expected, actual[0].String())
		})
	}
}
