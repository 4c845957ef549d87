//go:build system

package systemtest

import (
	"crypto/rand"
	"os"
	"os/exec"
	"strconv"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/require"

	"splitline/server/dev/apitest"
	"splitline/server/dev/fakes"
	"splitline/server/dev/smtptest"
	"splitline/server/internal/app"
	"splitline/server/internal/database"
	"splitline/server/internal/objectstore"
)

// deployment is an installation as docs/deployment.md describes it, on loopback ports.
type deployment struct {
	t *testing.T
	// settings is the whole environment of each splitline process.
	settings  map[string]string
	postgres  *cluster
	redis     *process
	smtp      *smtptest.Server
	pushRelay *pushRelay
	servers   [2]apiServer
	worker    *process
}

// apiServer is a `splitline serve` process.
type apiServer struct {
	*process
	api *apitest.Server
}

// startDeployment migrates a new database and starts two servers and a worker on it.
func startDeployment(t *testing.T) *deployment {
	d := startBackingServices(t)
	runCommand(t, d.newCommand("migrate"))

	db, err := database.Open(d.settings["DATABASE_URL"])
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })
	s3Config, err := env.ParseAsWithOptions[objectstore.Config](env.Options{Prefix: "S3_", Environment: d.settings})
	require.NoError(t, err)
	dependencies := app.Dependencies{DB: db, Objects: objectstore.New(s3Config)}

	for index := range d.servers {
		port := findFreePort(t)
		d.servers[index] = apiServer{
			process: d.startService("serve", `"msg":"listening"`, "PORT="+port),
			api:     apitest.NewExternalServer(t, "http://127.0.0.1:"+port, dependencies),
		}
	}
	d.worker = d.startService("worker", `"msg":"worker started"`)
	return d
}

// startBackingServices returns a deployment with an unmigrated database and no splitline process.
func startBackingServices(t *testing.T) *deployment {
	d := &deployment{t: t, postgres: startCluster(t), smtp: smtptest.NewServer(t), pushRelay: startPushRelay(t)}
	d.postgres.runAsSuperuser("createdb", "--owner="+ownerRole, "--template=template0", "--encoding=UTF8", databaseName)
	redisPort, redisDirectory := findFreePort(t), t.TempDir()
	// Without persistence, a killed Redis loses every task.
	d.redis = startProcess(t, "Redis", "Ready to accept connections", func() *exec.Cmd {
		return exec.Command("redis-server", "--bind", "127.0.0.1", "--port", redisPort, "--save", "", "--dir", redisDirectory)
	})
	s3Config := prepareObjectStore(t)
	d.settings = map[string]string{
		"PATH":                 os.Getenv("PATH"),
		"TMPDIR":               t.TempDir(),
		"DATABASE_URL":         d.postgres.formatURL(ownerRole),
		"SECRET_KEY":           rand.Text() + rand.Text(),
		"REDIS_URL":            "redis://127.0.0.1:" + redisPort,
		"JOB_LEASE_DURATION":   "5s",
		"SMTP_HOST":            d.smtp.Config.Host,
		"SMTP_PORT":            strconv.Itoa(d.smtp.Config.Port),
		"SMTP_FROM":            d.smtp.Config.From,
		"SMTP_SECURITY":        d.smtp.Config.Security,
		"PUSH_GATEWAY_URL":     d.pushRelay.url,
		"S3_ENDPOINT":          s3Config.Endpoint,
		"S3_REGION":            s3Config.Region,
		"S3_BUCKET":            s3Config.Bucket,
		"S3_ACCESS_KEY_ID":     s3Config.AccessKeyID,
		"S3_SECRET_ACCESS_KEY": s3Config.SecretAccessKey,
	}
	return d
}

// prepareObjectStore returns the bucket that the SYSTEM_TEST_S3_ variables name, or starts gofakes3.
func prepareObjectStore(t *testing.T) objectstore.Config {
	if os.Getenv("SYSTEM_TEST_S3_ENDPOINT") != "" {
		config, err := env.ParseAsWithOptions[objectstore.Config](env.Options{Prefix: "SYSTEM_TEST_S3_"})
		require.NoError(t, err)
		return config
	}
	server, err := fakes.StartS3Server(t.TempDir())
	require.NoError(t, err)
	t.Cleanup(server.Close)
	return server.Config
}

// startService starts a long-running subcommand, whose log is checked after it has exited.
func (d *deployment) startService(subcommand, readyText string, extraEnvironment ...string) (service *process) {
	d.t.Cleanup(func() {
		if service != nil {
			d.checkLog(service)
		}
	})
	return startProcess(d.t, subcommand, readyText, func() *exec.Cmd {
		command := d.newCommand(subcommand)
		command.Env = append(command.Env, extraEnvironment...)
		return command
	})
}

func (d *deployment) listServices() []*process {
	return []*process{d.servers[0].process, d.servers[1].process, d.worker}
}

func (d *deployment) newCommand(args ...string) *exec.Cmd {
	command := exec.Command(binaryPath, args...)
	command.Dir = d.settings["TMPDIR"]
	for name, value := range d.settings {
		command.Env = append(command.Env, name+"="+value)
	}
	return command
}
