- id: 1894-japanese-troops-seize-gyeongbokgung
  year: 1894
  calendar: gregorian
  lunarDate: { year: 1894, month: 6, day: 21 }
  placeIds: [tour-126508]
  source:
    dataset: annals
    reference: wza_13106021_001
  texts:
    ko:
      title: 일본군, 경복궁을 점령하다
      summary: 새벽에 일본군이 경복궁의 서문인 영추문으로 밀고 들어와 고종을 억류하고 새 정권을 세우게 했습니다. 이틀 뒤 서해에서 청일전쟁의 첫 포성이 울렸습니다.
    en:
      title: Japanese troops seize Gyeongbokgung
      summary: At dawn, Japanese soldiers broke through Yeongchumun, the west gate of Gyeongbokgung Palace, held King Gojong and forced a change of government. The first shots of the Sino-Japanese War followed two days later.
    ja:
      title: 日本軍が景福宮を占領
      summary: 未明に日本軍が景福宮の西門である迎秋門から突入し、高宗を押さえて政権を交代させました。その二日後、日清戦争の戦端が開かれました。
    zh-Hans:
      title: 日军占领景福宫
      summary: 凌晨，日军从景福宫西门迎秋门闯入，控制高宗并迫使政府改组。两天后，甲午战争打响。
    es:
      title: Tropas japonesas toman Gyeongbokgung
      summary: Al alba, soldados japoneses forzaron Yeongchumun, la puerta oeste del Palacio Gyeongbokgung, retuvieron al rey Gojong e impusieron un nuevo gobierno. Dos días después estalló la guerra sino-japonesa.
    pt:
      title: Tropas japonesas tomam Gyeongbokgung
      summary: De madrugada, soldados japoneses arrombaram Yeongchumun, o portão oeste do Palácio Gyeongbokgung, detiveram o rei Gojong e impuseram novo governo. Dois dias depois começou a Guerra Sino-Japonesa.
    vi:
      title: Quân Nhật chiếm Gyeongbokgung
      summary: Rạng sáng, lính Nhật phá cổng tây Yeongchumun của Cung điện Gyeongbokgung, khống chế vua Gojong và ép thay chính phủ. Hai ngày sau, Chiến tranh Thanh Nhật bùng nổ.
    th:
      title: ทหารญี่ปุ่นยึดคยองบกกุง
      summary: รุ่งสาง ทหารญี่ปุ่นบุกเข้าประตูยองชูมุนทางตะวันตกของพระราชวังคยองบกกุง คุมพระเจ้าโคจงและบังคับให้เปลี่ยนรัฐบาล สองวันต่อมาสงครามจีนญี่ปุ่นก็เริ่มขึ้น
    id:
      title: Pasukan Jepang menduduki Gyeongbokgung
      summary: Saat fajar, tentara Jepang mendobrak Yeongchumun, gerbang barat Istana Gyeongbokgung, menahan Raja Gojong, dan memaksakan pergantian pemerintahan. Dua hari kemudian Perang Tiongkok-Jepang pecah.
