- id: 1910-annexation-treaty-signed
  year: 1910
  calendar: gregorian
  placeIds: [tour-127642]
  source:
    dataset: wikidata
    reference: Q495558
  texts:
    ko:
      title: 한일 병합 조약이 강제되다
      summary: 일본군이 서울을 경계하는 가운데 총리대신 이완용과 통감 데라우치가 병합 조약에 서명했습니다. 그날 대한제국의 마지막 어전 회의는 창덕궁 대조전에 딸린 흥복헌에서 열렸습니다.
    en:
      title: The annexation treaty is signed
      summary: With Japanese troops on alert in Seoul, Prime Minister Yi Wan-yong and Resident-General Terauchi signed the treaty annexing Korea. The empire's last council before the throne met that day in Heungbokheon, a small hall of Changdeokgung Palace.
    ja:
      title: 韓国併合条約の調印
      summary: 日本軍がソウルを警戒する中、総理大臣の李完用と統監の寺内正毅が併合条約に調印しました。この日、大韓帝国最後の御前会議が昌徳宮の興福軒で開かれています。
    zh-Hans:
      title: 日韩合并条约签署
      summary: 在日军戒备首尔之际，总理大臣李完用与统监寺内正毅签署了合并条约。当天，大韩帝国最后一次御前会议在昌德宫兴福轩举行。
    es:
      title: Se firma el tratado de anexión
      summary: Con tropas japonesas en alerta en Seúl, el primer ministro Yi Wan-yong y el residente general Terauchi firmaron el tratado de anexión de Corea. El último consejo imperial se reunió ese día en Heungbokheon, una pequeña sala del Palacio Changdeokgung.
    pt:
      title: O tratado de anexação é assinado
      summary: Com tropas japonesas de prontidão em Seul, o primeiro-ministro Yi Wan-yong e o residente-geral Terauchi assinaram o tratado de anexação da Coreia. O último conselho imperial reuniu-se nesse dia em Heungbokheon, um pequeno salão do Palácio Changdeokgung.
    vi:
      title: Ký hiệp ước sáp nhập
      summary: Giữa lúc quân Nhật canh phòng Seoul, Thủ tướng Yi Wan-yong và Thống giám Terauchi ký hiệp ước sáp nhập Hàn Quốc. Phiên ngự tiền cuối cùng của đế quốc họp hôm ấy tại Heungbokheon, một gian điện nhỏ trong Cung điện Changdeokgung.
    th:
      title: ลงนามสนธิสัญญาผนวกเกาหลี
      summary: ขณะทหารญี่ปุ่นคุมเข้มกรุงโซล นายกรัฐมนตรีอีวันยงและผู้ตรวจราชการใหญ่เทราอูจิลงนามผนวกเกาหลี การประชุมหน้าพระที่นั่งครั้งสุดท้ายจัดขึ้นวันนั้นที่ฮึงบกฮอนในพระราชวังชังด็อกกุง
    id:
      title: Perjanjian aneksasi diteken
      summary: Di tengah siaga pasukan Jepang di Seoul, Perdana Menteri Yi Wan-yong dan Residen Jenderal Terauchi meneken perjanjian aneksasi Korea. Sidang kekaisaran terakhir digelar hari itu di Heungbokheon, balai kecil di Istana Changdeokgung.
