- id: 1961-may-sixteenth-coup
  year: 1961
  calendar: gregorian
  placeIds: [tour-1849416, tour-126521]
  source:
    dataset: wikidata
    reference: Q487810
  texts:
    ko:
      title: '5·16 군사 정변'
      summary: 박정희 소장이 이끄는 군인들이 새벽에 한강을 건너 선거로 세워진 정부를 무너뜨렸습니다. 고도성장과 권위주의 통치가 함께한 그 뒤 18년을 대한민국역사박물관에서 살펴볼 수 있습니다.
    en:
      title: The May 16 military coup
      summary: Troops led by Major General Park Chung-hee crossed the Han River before dawn and overthrew the elected government. The National Museum of Korean Contemporary History covers the eighteen years of rapid industrial growth and authoritarian rule that followed.
    ja:
      title: '5・16軍事クーデター'
      summary: 朴正熙少将の率いる部隊が未明に漢江を渡り、選挙で生まれた政府を倒しました。高度成長と権威主義的な統治が並んで進んだその後の18年は、大韓民国歴史博物館でたどれます。
    zh-Hans:
      title: 五一六军事政变
      summary: 朴正熙少将率军在黎明前渡过汉江，推翻了民选政府。此后十八年经济高速增长与威权统治并行，大韩民国历史博物馆对此有所展示。
    es:
      title: El golpe militar del 16 de mayo
      summary: Tropas al mando del general Park Chung-hee cruzaron el río Han de madrugada y derrocaron al Gobierno electo. El Museo Nacional de Historia Contemporánea recorre los dieciocho años de rápido crecimiento industrial y régimen autoritario que siguieron.
    pt:
      title: O golpe militar de 16 de maio
      summary: Tropas comandadas pelo general Park Chung-hee cruzaram o rio Han de madrugada e derrubaram o governo eleito. O Museu Nacional de História Contemporânea percorre os dezoito anos de rápido crescimento industrial e regime autoritário que se seguiram.
    vi:
      title: Đảo chính quân sự 16 tháng 5
      summary: Binh lính do Thiếu tướng Park Chung-hee chỉ huy vượt sông Hàn lúc rạng sáng và lật đổ chính phủ dân cử. Bảo tàng Lịch sử Đương đại Hàn Quốc trình bày mười tám năm tăng trưởng nhanh đi cùng cai trị độc đoán sau đó.
    th:
      title: รัฐประหาร 16 พฤษภาคม
      summary: ทหารที่นำโดยพลตรีพัคจองฮีข้ามแม่น้ำฮันก่อนรุ่งสางและโค่นรัฐบาลจากการเลือกตั้ง พิพิธภัณฑ์ประวัติศาสตร์ร่วมสมัยเกาหลีเล่าถึงสิบแปดปีต่อมาที่อุตสาหกรรมเติบโตเร็วควบคู่กับการปกครองแบบอำนาจนิยม
    id:
      title: Kudeta militer 16 Mei
      summary: Pasukan pimpinan Mayor Jenderal Park Chung-hee menyeberangi Sungai Han sebelum fajar dan menggulingkan pemerintah terpilih. Museum Nasional Sejarah Kontemporer Korea mengulas delapan belas tahun pertumbuhan industri pesat dan pemerintahan otoriter sesudahnya.
