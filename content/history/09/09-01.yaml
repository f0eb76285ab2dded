- id: 1367-death-of-yi-je-hyeon
  year: 1367
  calendar: gregorian
  lunarDate: { year: 1367, month: 7, day: 29 }
  placeIds: [tour-129703]
  source:
    dataset: kowiki-article
    reference: 이제현
  texts:
    ko:
      title: 고려의 학자 이제현, 세상을 떠나다
      summary: 원나라 학자들과 교유하며 고려에 성리학이 뿌리내리도록 도운 재상이자 시인 이제현이 세상을 떠났습니다. 중국에 머물 때 그려진 그의 초상은 국보로, 국립중앙박물관이 소장하고 있습니다.
    en:
      title: The Goryeo scholar Yi Je-hyeon dies
      summary: Yi Je-hyeon, a poet and minister whose friendships with Yuan scholars helped Neo-Confucianism take root in Korea, died. His portrait, painted while he was in China, is a National Treasure held by the National Museum of Korea.
    ja:
      title: 高麗の学者、李斉賢が死去
      summary: 元の学者と交わり、朱子学を高麗に根づかせた宰相で詩人の李斉賢が亡くなりました。中国滞在中に描かれた肖像画は国宝で、国立中央博物館が所蔵しています。
    zh-Hans:
      title: 高丽学者李齐贤去世
      summary: 与元朝学者交游、推动理学扎根高丽的宰相兼诗人李齐贤辞世。他旅居中国时所绘的肖像被列为国宝，藏于国立中央博物馆。
    es:
      title: Muere el erudito Yi Je-hyeon
      summary: Murió Yi Je-hyeon, poeta y ministro de Goryeo cuya amistad con sabios Yuan ayudó a arraigar el neoconfucianismo. Su retrato, pintado en China, es un Tesoro Nacional del Museo Nacional de Corea.
    pt:
      title: Morre o erudito Yi Je-hyeon
      summary: Morreu Yi Je-hyeon, poeta e ministro de Goryeo cuja amizade com sábios Yuan ajudou a enraizar o neoconfucionismo. Seu retrato, pintado na China, é um Tesouro Nacional do Museu Nacional da Coreia.
    vi:
      title: Học giả Yi Je-hyeon qua đời
      summary: Yi Je-hyeon, thi sĩ và tể tướng Goryeo giao du với học giả nhà Nguyên, góp phần truyền bá Tân Nho giáo, qua đời. Chân dung ông vẽ tại Trung Quốc là quốc bảo của Bảo tàng Quốc gia Hàn Quốc.
    th:
      title: ปราชญ์อีเจฮยอนถึงแก่กรรม
      summary: อีเจฮยอน กวีและเสนาบดีโครยอผู้คบหาปราชญ์ราชวงศ์หยวนและช่วยให้ลัทธิขงจื๊อใหม่หยั่งราก ถึงแก่กรรม ภาพเหมือนที่วาดในจีนเป็นสมบัติชาติในพิพิธภัณฑสถานแห่งชาติเกาหลี
    id:
      title: Cendekiawan Yi Je-hyeon wafat
      summary: Yi Je-hyeon, penyair dan menteri Goryeo yang bersahabat dengan sarjana Yuan dan menanamkan Neo-Konfusianisme, wafat. Potretnya, yang dilukis di Tiongkok, adalah Harta Nasional koleksi Museum Nasional Korea.
