- id: 1978-cheonmachong-crown-designated
  year: 1978
  calendar: gregorian
  isDesignation: true
  placeIds: [tour-129778, tour-1492402]
  source:
    dataset: khs
    reference: '1113701880000'
  texts:
    ko:
      title: 천마총 금관, 국보가 되다
      summary: 다섯 해 전 경주 대릉원의 천마총에서 나온 신라 금관이 국보로 지정되었습니다. 나뭇가지와 사슴뿔 모양 장식에 굽은옥이 가득 달린 이 금관은 국립경주박물관에 있습니다.
    en:
      title: A Silla gold crown becomes a National Treasure
      summary: The gold crown excavated five years earlier from Cheonmachong, a tomb in Gyeongju's Daereungwon, was designated a National Treasure. Shaped like branches and antlers and hung with curved jades, it belongs to the Gyeongju National Museum.
    ja:
      title: 天馬塚の金冠が国宝に
      summary: 五年前に慶州の大陵苑にある天馬塚から出土した金冠が、国宝に指定されました。木の枝と鹿の角の形に勾玉を飾った冠は、国立慶州博物館が所蔵しています。
    zh-Hans:
      title: 天马冢金冠列为国宝
      summary: 五年前从庆州大陵苑天马冢出土的新罗金冠被指定为国宝。金冠形如树枝和鹿角，缀满曲玉，现藏于国立庆州博物馆。
    es:
      title: Una corona de Silla, Tesoro Nacional
      summary: Se declaró Tesoro Nacional la corona de oro hallada cinco años antes en Cheonmachong, una tumba de Daereungwon, en Gyeongju. Con forma de ramas y astas y cargada de jades curvos, pertenece al Museo Nacional de Gyeongju.
    pt:
      title: Uma coroa de Silla vira Tesouro Nacional
      summary: Foi declarada Tesouro Nacional a coroa de ouro achada cinco anos antes em Cheonmachong, um túmulo de Daereungwon, em Gyeongju. Em forma de galhos e chifres, cheia de jades curvos, pertence ao Museu Nacional de Gyeongju.
    vi:
      title: Vương miện Cheonmachong thành quốc bảo
      summary: Vương miện vàng khai quật năm năm trước từ mộ Cheonmachong ở Daereungwon, Gyeongju, được công nhận là quốc bảo. Mang hình cành cây, gạc hươu và đính đầy ngọc cong, nó thuộc Bảo tàng Quốc gia Gyeongju.
    th:
      title: มงกุฎทองชอนมาชงเป็นสมบัติชาติ
      summary: มงกุฎทองที่ขุดพบเมื่อห้าปีก่อนจากสุสานชอนมาชงในแทรึงวอน เมืองคยองจู ได้เป็นสมบัติประจำชาติ มงกุฎรูปกิ่งไม้และเขากวางประดับหยกโค้งนี้อยู่ที่พิพิธภัณฑสถานแห่งชาติคยองจู
    id:
      title: Mahkota emas Silla menjadi Harta Nasional
      summary: Mahkota emas yang digali lima tahun sebelumnya dari makam Cheonmachong di Daereungwon, Gyeongju, ditetapkan sebagai Harta Nasional. Berbentuk ranting dan tanduk serta berhias giok lengkung, mahkota itu milik Museum Nasional Gyeongju.
