FROM node:22-bookworm AS build
WORKDIR /source
COPY . .
RUN node scripts/prepare.mjs && npm pack --ignore-scripts --pack-destination /tmp
WORKDIR /app
RUN npm init --yes && npm install --omit=dev /tmp/bible-devotional-habit-*.tgz

FROM node:22-bookworm-slim
COPY --from=build /app /app
RUN install --directory --owner node /data
ENV DATA_DIR=/data PATH=/app/node_modules/.bin:$PATH
USER node
VOLUME /data
EXPOSE 8080
ENTRYPOINT ["bible-devotional-habit"]
CMD ["serve"]
