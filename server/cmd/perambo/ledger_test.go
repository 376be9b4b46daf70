package main

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"perambo.app/server/internal/apitest"
)

func TestLedgerVerifyAcceptsAConsistentLedger(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.NewLiveCampaign().NewPlayerWithCoins(20)
	var output strings.Builder

	require.NoError(t, run(t.Context(), []string{"ledger", "verify"}, server.Environment, &output))

	assert.Equal(t, "The ledger is consistent.\n", output.String())
}

func TestLedgerVerifyFailsAndNamesAWrongBalance(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	player := server.NewLiveCampaign().NewPlayerWithCoins(20)
	require.NoError(t, server.DB.Exec("UPDATE memberships SET coin_balance = 21").Error)
	var output strings.Builder

	require.Error(t, run(t.Context(), []string{"ledger", "verify"}, server.Environment, &output))

	assert.Equal(t, "coin_balance of membership "+player.MembershipID.String()+": expected 20, actual 21\n", output.String())
}
