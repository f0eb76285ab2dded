- id: 1905-eulsa-treaty
  year: 1905
  calendar: gregorian
  placeIds: [tour-126509]
  source:
    dataset: kowiki-article
    reference: 을사조약
  texts:
    ko:
      title: 을사늑약
      summary: 일본군이 궁을 에워싼 가운데 이토 히로부미가 밤늦도록 대신들을 압박해 외교권을 빼앗는 조약을 받아 냈습니다. 고종이 끝내 인정하지 않은 이 조약의 현장은 덕수궁 중명전입니다.
    en:
      title: The protectorate treaty is forced on Korea
      summary: With Japanese troops surrounding the palace, Ito Hirobumi pressed ministers late into the night to sign away control of foreign affairs. Emperor Gojong never accepted the treaty, concluded in Jungmyeongjeon, a brick hall of Deoksugung Palace.
    ja:
      title: 第二次日韓協約
      summary: 日本軍が宮殿を囲む中、伊藤博文は深夜まで大臣たちに迫り、外交権を奪う条約に同意させました。高宗が最後まで認めなかったこの条約の現場は、徳寿宮にあるれんが造りの重明殿です。
    zh-Hans:
      title: 乙巳条约
      summary: 在日军包围宫殿之际，伊藤博文逼迫大臣直至深夜，签下剥夺外交权的条约。高宗始终不予承认，签约地点是德寿宫的砖砌建筑重明殿。
    es:
      title: Se impone el tratado de protectorado
      summary: Con el palacio cercado por tropas japonesas, Ito Hirobumi presionó hasta bien entrada la noche a los ministros para que cedieran la diplomacia. El emperador Gojong nunca aceptó el tratado, cerrado en Jungmyeongjeon, un edificio de ladrillo del Palacio Deoksugung.
    pt:
      title: O tratado de protetorado é imposto
      summary: Com o palácio cercado por tropas japonesas, Ito Hirobumi pressionou os ministros noite adentro a ceder a diplomacia. O imperador Gojong nunca aceitou o tratado, firmado em Jungmyeongjeon, um edifício de tijolos do Palácio Deoksugung.
    vi:
      title: Hiệp ước bảo hộ bị áp đặt
      summary: Giữa vòng vây quân Nhật, Ito Hirobumi ép các đại thần đến khuya để họ ký nhượng quyền ngoại giao. Hoàng đế Gojong không bao giờ công nhận hiệp ước ký tại tòa nhà gạch Jungmyeongjeon thuộc Cung điện Deoksugung này.
    th:
      title: เกาหลีถูกบังคับทำสนธิสัญญาอารักขา
      summary: ขณะทหารญี่ปุ่นล้อมวัง อิโต ฮิโรบูมิกดดันเสนาบดีจนดึกให้ยกอำนาจการทูต จักรพรรดิโคจงไม่เคยยอมรับสนธิสัญญาซึ่งทำขึ้นที่ตำหนักอิฐชุงมยองจอนในพระราชวังท็อกซูกุง
    id:
      title: Perjanjian protektorat dipaksakan
      summary: Saat istana dikepung tentara Jepang, Ito Hirobumi menekan para menteri hingga larut agar menyerahkan urusan luar negeri. Kaisar Gojong tak pernah mengakui perjanjian yang dibuat di Jungmyeongjeon, gedung bata di Istana Deoksugung.
