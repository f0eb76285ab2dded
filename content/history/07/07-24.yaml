- id: 1967-tomb-of-king-munmu-designated
  year: 1967
  calendar: gregorian
  isDesignation: true
  placeIds: [tour-126218]
  source:
    dataset: khs
    reference: '1333701580000'
  texts:
    ko:
      title: 문무대왕릉, 사적이 되다
      summary: 경주 앞바다의 바위섬 대왕암이 신라 문무왕의 능으로서 사적에 지정되었습니다. 삼국을 통일한 왕은 죽어서 용이 되어 나라를 지키겠다며 동해에 장사 지내 달라고 했다고 전합니다.
    en:
      title: King Munmu's sea tomb is protected
      summary: A cluster of rocks off the Gyeongju coast was designated a Historic Site as the tomb of Silla's King Munmu. Tradition says he asked for burial at sea so he could guard the country as a dragon.
    ja:
      title: 文武大王陵が史跡に
      summary: 慶州沖の岩礁が、新羅の文武王の陵として史跡に指定されました。王は竜となって国を守るため、海に葬るよう言い残したと伝わります。
    zh-Hans:
      title: 文武大王陵列为史迹
      summary: 庆州近海的一片礁石作为新罗文武王陵被指定为史迹。相传他留下遗言要葬于海中，化龙护国。
    es:
      title: Se protege la tumba marina del rey Munmu
      summary: Unas rocas frente a la costa de Gyeongju fueron declaradas Sitio Histórico como tumba del rey Munmu de Silla. Según la tradición, pidió sepultura en el mar para proteger el país convertido en dragón.
    pt:
      title: O túmulo marinho do rei Munmu é protegido
      summary: Rochedos na costa de Gyeongju foram declarados Sítio Histórico como túmulo do rei Munmu, de Silla. Segundo a tradição, ele pediu sepultura no mar para proteger o país na forma de dragão.
    vi:
      title: Xếp hạng lăng trên biển của vua Munmu
      summary: Cụm đá ngoài khơi Gyeongju được xếp hạng di tích với tư cách lăng vua Munmu của Silla. Tương truyền ông dặn táng mình dưới biển để hóa rồng giữ nước.
    th:
      title: ขึ้นทะเบียนสุสานกลางทะเลของพระเจ้ามุนมู
      summary: กลุ่มโขดหินนอกฝั่งคยองจูได้รับการขึ้นทะเบียนเป็นโบราณสถานในฐานะสุสานพระเจ้ามุนมูแห่งชิลลา เล่ากันว่าพระองค์ขอให้ฝังในทะเลเพื่อจะกลายเป็นมังกรปกป้องบ้านเมือง
    id:
      title: Makam laut Raja Munmu dilindungi
      summary: Gugusan karang di lepas pantai Gyeongju ditetapkan sebagai Situs Bersejarah makam Raja Munmu dari Silla. Konon ia minta dimakamkan di laut agar dapat menjaga negeri sebagai naga.
