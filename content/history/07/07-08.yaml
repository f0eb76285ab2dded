- id: 1971-tomb-of-king-muryeong-opened
  year: 1971
  calendar: gregorian
  placeIds: [tour-126681]
  source:
    dataset: web
    reference: http://kids.donga.com/?ptype=article&no=20190707152742784750&psub=news&gbn=03
  texts:
    ko:
      title: 무령왕릉이 열리다
      summary: 공주에서 배수로 공사 중 발견된 벽돌무덤에 들어간 발굴단이 백제 무령왕의 이름이 새겨진 지석을 찾았습니다. 도굴되지 않은 이 무덤에서는 금제 관식을 비롯한 유물 수천 점이 나왔습니다.
    en:
      title: King Muryeong's tomb is opened
      summary: Archaeologists entered a brick tomb found during drainage work in Gongju and read the name of Baekje's King Muryeong on a stone tablet. Never looted, the chamber yielded thousands of objects, including gold crown ornaments.
    ja:
      title: 武寧王陵が開かれる
      summary: 公州の排水工事中に見つかったれんがの墓に調査団が入り、百済の武寧王の名を刻んだ誌石を確認しました。盗掘を免れた墓からは、金の冠飾りなど数千点の遺物が出土しました。
    zh-Hans:
      title: 武宁王陵开启
      summary: 考古队进入公州排水施工时发现的砖室墓，在墓志石上读到了百济武宁王的名字。这座未遭盗掘的陵墓出土了金制冠饰等数千件文物。
    es:
      title: Se abre la tumba del rey Muryeong
      summary: Los arqueólogos entraron en una tumba de ladrillo hallada en unas obras de drenaje en Gongju y leyeron en una lápida el nombre del rey Muryeong de Baekje. Nunca saqueada, guardaba miles de objetos, incluidos adornos de corona de oro.
    pt:
      title: O túmulo do rei Muryeong é aberto
      summary: Arqueólogos entraram num túmulo de tijolos achado em obras de drenagem em Gongju e leram numa lápide o nome do rei Muryeong, de Baekje. Nunca saqueada, a câmara guardava milhares de objetos, como ornamentos de coroa em ouro.
    vi:
      title: Mở lăng vua Muryeong
      summary: Các nhà khảo cổ vào ngôi mộ gạch phát hiện khi đào rãnh thoát nước ở Gongju và đọc được tên vua Muryeong của Baekje trên bia đá. Chưa từng bị trộm, mộ chứa hàng nghìn hiện vật, có cả trang sức vương miện bằng vàng.
    th:
      title: เปิดสุสานพระเจ้ามูรยอง
      summary: นักโบราณคดีเข้าไปในสุสานอิฐที่พบระหว่างขุดทางระบายน้ำในคงจู และอ่านพบพระนามพระเจ้ามูรยองแห่งแพ็กเจบนแผ่นหิน สุสานที่ไม่เคยถูกลักขุดนี้มีโบราณวัตถุหลายพันชิ้น รวมทั้งเครื่องประดับมงกุฎทองคำ
    id:
      title: Makam Raja Muryeong dibuka
      summary: Para arkeolog memasuki makam bata yang ditemukan saat pengerjaan drainase di Gongju dan membaca nama Raja Muryeong dari Baekje pada sebuah lempeng batu. Makam yang tak pernah dijarah itu menyimpan ribuan benda, termasuk hiasan mahkota emas.
