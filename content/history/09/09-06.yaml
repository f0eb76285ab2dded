- id: 2019-mokpo-cable-car-opens
  year: 2019
  calendar: gregorian
  placeIds: [tour-2606207]
  source:
    dataset: kowiki-article
    reference: 고하도
  texts:
    ko:
      title: 목포 해상케이블카 개통
      summary: 목포 북항에서 유달산을 넘어 바다 건너 고하도까지 3킬로미터 남짓을 잇는 케이블카가 운행을 시작했습니다. 종점인 고하도는 이순신이 명량 대첩 뒤 겨울을 나며 수군을 재건한 섬입니다.
    en:
      title: Mokpo's sea cable car opens
      summary: Cabins began running more than three kilometres from Mokpo's north harbour, over Yudalsan and across the water to Gohado. That island is where Admiral Yi Sun-sin spent the winter of 1597 rebuilding his fleet.
    ja:
      title: 木浦海上ケーブルカーが開通
      summary: 木浦の北港から儒達山を越え、海の向こうの高下島まで三キロ余りを結ぶケーブルカーが運行を始めました。この島は、李舜臣が1597年の冬に水軍を立て直した場所です。
    zh-Hans:
      title: 木浦海上缆车开通
      summary: 从木浦北港翻越儒达山、跨海抵达高下岛的缆车开始运行，全长三公里多。1597年冬，李舜臣曾在这座岛上重整水军。
    es:
      title: Abre el teleférico marino de Mokpo
      summary: Las cabinas empezaron a recorrer más de tres kilómetros desde el puerto norte de Mokpo, sobre el Yudalsan y el mar, hasta Gohado. En esa isla rehízo su flota el almirante Yi Sun-sin en el invierno de 1597.
    pt:
      title: Abre o teleférico marítimo de Mokpo
      summary: As cabines passaram a percorrer mais de três quilômetros desde o porto norte de Mokpo, sobre o Yudalsan e o mar, até Gohado. Nessa ilha, o almirante Yi Sun-sin refez sua frota no inverno de 1597.
    vi:
      title: Khai trương cáp treo biển Mokpo
      summary: Tuyến cáp treo hơn ba kilômét từ cảng bắc Mokpo, vượt núi Yudalsan và biển tới đảo Gohado, bắt đầu chạy. Đó là hòn đảo nơi đô đốc Yi Sun-sin gây dựng lại hạm đội vào mùa đông 1597.
    th:
      title: เปิดกระเช้าข้ามทะเลมกโพ
      summary: กระเช้าเริ่มวิ่งระยะกว่าสามกิโลเมตรจากท่าเรือเหนือของมกโพ ข้ามเขายูดัลซันและทะเลไปเกาะโคฮาโด เกาะนี้คือที่ที่แม่ทัพเรืออีซุนชินฟื้นฟูกองเรือในฤดูหนาว ค.ศ. 1597
    id:
      title: Kereta gantung laut Mokpo dibuka
      summary: Kabin mulai melintas lebih dari tiga kilometer dari pelabuhan utara Mokpo, melewati Yudalsan dan laut, ke Gohado. Di pulau itulah Laksamana Yi Sun-sin membangun kembali armadanya pada musim dingin 1597.
