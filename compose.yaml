services:
  database:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    healthcheck:
      test: pg_isready --host 127.0.0.1
      interval: 5s
    volumes:
      - database:/var/lib/postgresql/data

  server:
    build: .
    restart: unless-stopped
    depends_on:
      database:
        condition: service_healthy
    env_file: .env
    environment:
      PUBLIC_URL: https://${DOMAIN:?}
      DATABASE_URL: postgres://postgres:${POSTGRES_PASSWORD}@database/postgres
      TRUSTED_PROXIES: 172.28.0.200
    volumes:
      - server:/data

  proxy:
    image: caddy:2
    restart: unless-stopped
    command: caddy reverse-proxy --from ${DOMAIN} --to server:8080
    ports: ['80:80', '443:443']
    networks:
      default:
        ipv4_address: 172.28.0.200
    volumes:
      - certificates:/data

networks:
  default:
    ipam:
      config:
        - subnet: 172.28.0.0/24

volumes:
  database:
  server:
  certificates:
