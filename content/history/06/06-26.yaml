- id: 1949-kim-gu-assassinated
  year: 1949
  calendar: gregorian
  placeIds: [tour-127643]
  source:
    dataset: khs
    reference: '1331104650000'
  texts:
    ko:
      title: 백범 김구 서거
      summary: 임시정부 주석을 지내고 광복 뒤에는 분단을 막으려 애쓴 김구가 서울의 거처 경교장에서 육군 장교의 총에 숨졌습니다. 그는 자신이 동지들의 유해를 모셔 온 효창공원에 묻혔습니다.
    en:
      title: Kim Gu is assassinated
      summary: Kim Gu, who had headed the Provisional Government in exile and striven to prevent Korea's division, was shot dead at his Seoul residence by an army officer. He was buried in Hyochang Park, near the comrades whose remains he had brought home.
    ja:
      title: 金九が暗殺される
      summary: 臨時政府の主席を務め、解放後は分断を防ごうと努めた金九が、ソウルの住まいで陸軍将校に射殺されました。金九は、自ら同志たちの遺骨を迎えた孝昌公園に葬られました。
    zh-Hans:
      title: 金九遇刺
      summary: 曾任临时政府主席、光复后竭力阻止分裂的金九，在首尔的寓所被一名陆军军官枪杀。他安葬在孝昌公园，与他亲自迎回遗骨的战友们为伴。
    es:
      title: Asesinan a Kim Gu
      summary: Kim Gu, que presidió el Gobierno Provisional en el exilio y luchó por evitar la división de Corea, murió en su residencia de Seúl por los disparos de un oficial. Fue enterrado en el Parque Hyochang, junto a los compañeros cuyos restos había repatriado.
    pt:
      title: Kim Gu é assassinado
      summary: Kim Gu, que presidiu o Governo Provisório no exílio e lutou para evitar a divisão da Coreia, foi morto a tiros por um oficial em sua residência em Seul. Foi sepultado no Parque Hyochang, perto dos companheiros cujos restos havia repatriado.
    vi:
      title: Kim Gu bị ám sát
      summary: Kim Gu, người đứng đầu Chính phủ Lâm thời lưu vong và nỗ lực ngăn đất nước chia cắt, bị một sĩ quan lục quân bắn chết tại nơi ở tại Seoul. Ông được an táng ở Công viên Hyochang, gần những đồng chí mà ông đã đưa di cốt về.
    th:
      title: คิมกูถูกลอบสังหาร
      summary: คิมกู ผู้นำรัฐบาลเฉพาะกาลพลัดถิ่นที่พยายามขัดขวางการแบ่งประเทศ ถูกนายทหารบกยิงเสียชีวิตในบ้านพักที่โซล เขาถูกฝังที่สวนฮโยชาง ใกล้เหล่าสหายที่เขานำอัฐิกลับมา
    id:
      title: Kim Gu dibunuh
      summary: Kim Gu, yang memimpin Pemerintahan Sementara di pengasingan dan berjuang mencegah pembagian Korea, ditembak mati seorang perwira di kediamannya di Seoul. Ia dimakamkan di Taman Hyochang, dekat kawan seperjuangan yang jenazahnya ia pulangkan.
