- id: 1919-february-eighth-declaration
  year: 1919
  calendar: gregorian
  placeIds: [tour-129790]
  source:
    dataset: kowiki-article
    reference: '2·8 독립 선언'
  texts:
    ko:
      title: '2·8 독립 선언'
      summary: 조선인 유학생 수백 명이 일본의 수도 도쿄 한복판에 모여 독립을 선언했습니다. 3주 뒤의 3·1 운동에 불을 댕긴 이 선언서는 천안 독립기념관이 소장하고 있습니다.
    en:
      title: Students declare independence in Tokyo
      summary: Several hundred Korean students gathered in the Japanese capital itself and proclaimed their country's independence. Their declaration, which encouraged the March First Movement three weeks later, is preserved in the Independence Hall of Korea in Cheonan.
    ja:
      title: 二・八独立宣言
      summary: 数百人の朝鮮人留学生が東京に集まり、祖国の独立を宣言しました。3週間後の三・一運動を後押ししたこの宣言書は、天安の独立記念館が所蔵しています。
    zh-Hans:
      title: 二八独立宣言
      summary: 数百名朝鲜留学生在日本首都东京集会，宣告祖国独立。这份宣言推动了三周后的三一运动，现藏于天安的独立纪念馆。
    es:
      title: Declaración de independencia en Tokio
      summary: Varios cientos de estudiantes coreanos se reunieron en la propia capital japonesa y proclamaron la independencia de su país. Su declaración, que alentó tres semanas después el Movimiento del Primero de Marzo, se conserva en el Salón de la Independencia, en Cheonan.
    pt:
      title: Declaração de independência em Tóquio
      summary: Centenas de estudantes coreanos se reuniram na própria capital japonesa e proclamaram a independência de seu país. A declaração, que incentivou o Movimento Primeiro de Março três semanas depois, é guardada no Memorial da Independência, em Cheonan.
    vi:
      title: Du học sinh tuyên bố độc lập ở Tokyo
      summary: Hàng trăm du học sinh người Hàn tập hợp ngay tại thủ đô Nhật Bản và tuyên bố đất nước độc lập. Bản tuyên ngôn đã cổ vũ Phong trào 1 tháng 3 ba tuần sau đó, nay được lưu giữ tại Nhà tưởng niệm Độc lập ở Cheonan.
    th:
      title: นักศึกษาประกาศเอกราชในโตเกียว
      summary: นักศึกษาเกาหลีหลายร้อยคนชุมนุมกลางเมืองหลวงของญี่ปุ่นและประกาศเอกราชของประเทศตน คำประกาศซึ่งปลุกขบวนการ 1 มีนาคมในสามสัปดาห์ต่อมาเก็บรักษาอยู่ที่หออนุสรณ์เอกราชในชอนัน
    id:
      title: Mahasiswa menyatakan kemerdekaan di Tokyo
      summary: Ratusan mahasiswa Korea berkumpul di ibu kota Jepang dan memproklamasikan kemerdekaan negeri mereka. Naskah deklarasi yang mendorong Gerakan Satu Maret tiga pekan kemudian itu disimpan di Balai Kemerdekaan Korea di Cheonan.
