package apptest

import (
	"cmp"
	"context"
	"crypto/rand"
	"crypto/sha256"
	"database/sql"
	"fmt"
	"io/fs"
	"net/url"
	"os"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/peterldowns/pgtestdb"
	"github.com/redis/go-redis/v9"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"sweatproof/server/internal/database"
	"sweatproof/server/migrations"
)

// NewEnvironment returns the variables of a server with its own database, Redis
// namespace and image directory, all of which are removed after the test.
func NewEnvironment(t testing.TB, issuerURL string) map[string]string {
	t.Helper()
	redisURL := cmp.Or(os.Getenv("REDIS_URL"), "redis://localhost:6379")
	namespace := "sweatproof-test-" + rand.Text()
	t.Cleanup(func() { deleteRedisNamespace(t, redisURL, namespace) })
	return lo.Assign(NewBaseEnvironment(issuerURL), map[string]string{
		"DATABASE_URL":    createDatabase(t),
		"REDIS_URL":       redisURL,
		"REDIS_NAMESPACE": namespace,
		"STORAGE_URL":     "file://" + t.TempDir(),
	})
}

// NewBaseEnvironment returns the required variables except DATABASE_URL,
// REDIS_URL and STORAGE_URL.
func NewBaseEnvironment(issuerURL string) map[string]string {
	return map[string]string{
		"DATABASE_CONNECTIONS":         "6",
		"LISTEN_ADDRESS":               "127.0.0.1:0",
		"PUBLIC_URL":                   "https://sweatproof.test",
		"TOKEN_SECRET":                 rand.Text() + rand.Text(),
		"TERMS_URL":                    "https://sweatproof.test/terms",
		"PRIVACY_URL":                  "https://sweatproof.test/privacy",
		"CONTACT_URL":                  "mailto:help@sweatproof.test",
		"PROVIDER_0_ID":                ProviderID,
		"PROVIDER_0_NAME":              "Test",
		"PROVIDER_0_ISSUER":            issuerURL,
		"PROVIDER_0_IOS_CLIENT_ID":     ClientID,
		"PROVIDER_0_ANDROID_CLIENT_ID": ClientID + "-android",
	}
}

// createDatabase clones a migrated template on the server at DATABASE_URL.
func createDatabase(t testing.TB) string {
	t.Helper()
	databaseURL := cmp.Or(os.Getenv("DATABASE_URL"), "postgres://localhost:5432/postgres")
	server, err := pgx.ParseConfig(databaseURL)
	require.NoError(t, err, "parse DATABASE_URL")
	connection, err := pgx.ConnectConfig(t.Context(), server)
	require.NoError(t, err, "connect to DATABASE_URL")
	require.NoError(t, connection.Close(t.Context()))

	instance := pgtestdb.Custom(t, pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      server.Host,
		Port:                      fmt.Sprint(server.Port),
		User:                      server.User,
		Password:                  url.QueryEscape(server.Password),
		Database:                  "postgres",
		Options:                   "synchronous_commit=off",
		ForceTerminateConnections: true,
	}, migrator{})
	return instance.URL()
}

type migrator struct{}

// Hash identifies the template database of the current migrations.
func (migrator) Hash() (string, error) {
	names, err := fs.Glob(migrations.Files, "*.sql")
	if err != nil {
		return "", err
	}
	digest := sha256.New()
	for _, name := range names {
		content, err := migrations.Files.ReadFile(name)
		if err != nil {
			return "", err
		}
		digest.Write(content)
	}
	return fmt.Sprintf("%x", digest.Sum(nil)), nil
}

// Migrate builds the template database.
func (migrator) Migrate(ctx context.Context, pool *sql.DB, _ pgtestdb.Config) error {
	return database.Migrate(ctx, pool)
}

func deleteRedisNamespace(t testing.TB, redisURL, namespace string) {
	ctx := context.WithoutCancel(t.Context())
	options, err := redis.ParseURL(redisURL)
	require.NoError(t, err, "parse REDIS_URL")
	client := redis.NewClient(options)
	keys := client.Scan(ctx, 0, "*"+namespace+"*", 1000).Iterator()
	for keys.Next(ctx) {
		client.Del(ctx, keys.Val())
	}
	client.SRem(ctx, "asynq:queues", namespace)
	require.NoError(t, client.Close())
}
