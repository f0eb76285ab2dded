id: tour-1998564
region: seoul
lat: 37.578768
lng: 126.976977
address: 서울특별시 종로구 사직로 161
importance: 3
startDate: '2026-10-07'
endDate: '2026-10-11'
texts:
  ko:
    name: 궁중문화축전
    description: 봄과 가을, 서울의 다섯 궁궐과 종묘가 한꺼번에 무대가 됩니다. 평소에는 조용히 둘러보던 전각과 마당에서 궁중 의례가 재현되고 음악과 춤, 공예 전시와 체험이 펼쳐집니다. 궁마다 프로그램이 다르니 하루에 한두 곳을 골라 여유 있게 즐기시기 바랍니다. 야간 공연은 예약이 필요한 경우가 많습니다.
  en:
    name: Royal Culture Festival
    description: In spring and again in autumn, Seoul's five palaces and Jongmyo Shrine all become stages at once. Halls and courtyards that are usually quiet host reenacted court ceremonies, music, dance, craft exhibitions and workshops. Each palace has its own program, so choose one or two a day and take your time. Evening performances often need a reservation.
  ja:
    name: 宮中文化祝典
    description: 春と秋、ソウルの五つの王宮と宗廟がいっせいに舞台になります。ふだんは静かな殿閣や庭で宮中儀礼が再現され、音楽や舞、工芸の展示や体験が繰り広げられます。王宮ごとに内容が違うので、一日に一、二か所を選んでゆっくりお楽しみください。夜の公演は予約が必要なことが多くあります。
  zh-Hans:
    name: 宫中文化庆典
    description: 每年春秋两季，首尔的五大宫殿和宗庙同时化作舞台。平日安静的殿阁与庭院里重现宫廷礼仪，还有音乐、舞蹈、工艺展览和体验活动。各宫节目不同，建议每天选一两处从容游赏。夜间演出大多需要预约。
  es:
    name: Festival de la Cultura Real
    description: En primavera y de nuevo en otoño, los cinco palacios de Seúl y el santuario Jongmyo se vuelven escenarios a la vez. Salones y patios normalmente tranquilos acogen ceremonias de la corte, música, danza, muestras de artesanía y talleres. Cada palacio tiene su programa, así que elija uno o dos por día. Las funciones nocturnas suelen requerir reserva.
  pt:
    name: Festival da Cultura Real
    description: Na primavera e de novo no outono, os cinco palácios de Seul e o santuário Jongmyo viram palcos ao mesmo tempo. Salões e pátios normalmente silenciosos recebem cerimônias da corte, música, dança, mostras de artesanato e oficinas. Cada palácio tem sua programação, então escolha um ou dois por dia. As apresentações noturnas costumam exigir reserva.
  vi:
    name: Lễ hội văn hóa cung đình
    description: Vào mùa xuân và mùa thu, năm cung điện của Seoul cùng đền Jongmyo đồng loạt trở thành sân khấu. Những điện và sân vốn yên ắng đón các nghi lễ cung đình tái hiện, nhạc, múa, triển lãm thủ công và trải nghiệm. Mỗi cung có chương trình riêng, nên hãy chọn một hai nơi mỗi ngày. Các buổi diễn tối thường cần đặt chỗ.
  th:
    name: เทศกาลวัฒนธรรมราชสำนัก
    description: ในฤดูใบไม้ผลิและฤดูใบไม้ร่วง พระราชวังทั้งห้าของโซลกับศาลชงมโยจะกลายเป็นเวทีพร้อมกัน ตำหนักและลานที่เคยเงียบสงบมีการจำลองพระราชพิธี ดนตรี ระบำ นิทรรศการหัตถศิลป์ และกิจกรรม แต่ละวังมีรายการต่างกัน จึงควรเลือกชมวันละหนึ่งหรือสองแห่ง การแสดงรอบค่ำมักต้องจองล่วงหน้า
  id:
    name: Festival Budaya Kerajaan
    description: Pada musim semi dan musim gugur, lima istana Seoul dan Kuil Jongmyo serentak menjadi panggung. Balairung dan halaman yang biasanya tenang diisi peragaan upacara istana, musik, tari, pameran kriya, dan lokakarya. Tiap istana punya acara sendiri, jadi pilihlah satu atau dua dalam sehari. Pertunjukan malam sering memerlukan reservasi.
