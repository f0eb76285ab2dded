id: tour-2686588
region: jeonbuk
lat: 35.90307
lng: 127.243284
address: 전북특별자치도 완주군 소양면 송광수만로 472-23
importance: 2
category: culture
placeType: village
isTop100: true
texts:
  ko:
    name: 오성한옥마을
    description: 전주에서 차로 30분 남짓, 완주의 산비탈에 한옥 스무 채가량이 돌담을 따라 층층이 앉아 있습니다. 옛 마을처럼 보이지만 대부분 근래에 자리 잡은 집들이며, 그중에는 다른 고장의 고택을 해체해 옮겨 온 것도 있습니다. 못 대신 나무를 짜 맞추는 한옥이기에 가능한 일입니다. 지금은 갤러리와 찻집, 숙소로 쓰이고, 2019년 방탄소년단이 촬영한 뒤 널리 알려졌습니다. 마루에 앉아 처마와 기둥 사이에 담기는 종남산을 바라보시기 바랍니다.
  en:
    name: Oseong Hanok Village
    description: About half an hour from Jeonju, some twenty traditional houses step up a Wanju hillside between stone walls. The village looks ancient, but most of its houses arrived recently, and several are old homes dismantled elsewhere and reassembled here, a move made possible by interlocking joints instead of nails. They now serve as galleries, teahouses and guesthouses, widely known since the band BTS filmed here in 2019. Take a seat on a wooden veranda and see how the eaves and pillars frame Mount Jongnamsan.
  ja:
    name: オソン韓屋村
    description: 全州から車で30分ほど、完州の山の斜面に20軒ほどの韓屋が石垣に沿って段々に並んでいます。古い村に見えますが、多くは近年ここに建ったもので、ほかの土地の古民家を解体して移した家もあります。釘の代わりに木を組む韓屋だからできることです。今はギャラリーや茶房、宿として使われ、2019年にBTSが撮影に訪れてから広く知られるようになりました。縁側に腰を下ろし、軒と柱が切り取る終南山を眺めてみてください。
  zh-Hans:
    name: 五城韩屋村
    description: 从全州驱车约半小时，二十来座韩屋沿着石墙，层层坐落在完州的山坡上。村子看似古老，房屋却大多是近些年才落户的，其中几座是从外地拆解后搬来重组的老宅，这正得益于韩屋不靠钉子的榫卯结构。如今它们用作画廊、茶馆和民宿，2019年防弹少年团来此拍摄后更是广为人知。请在木廊上坐一坐，看屋檐和立柱如何把终南山框成一幅画。
  es:
    name: Aldea Hanok de Oseong
    description: A una media hora de Jeonju, una veintena de casas tradicionales se escalonan entre muros de piedra en una ladera de Wanju. La aldea parece antigua, pero casi todas llegaron hace poco, y varias son viejas viviendas desmontadas en otro lugar y rearmadas aquí, gracias a sus ensambles sin clavos. Hoy son galerías, casas de té y alojamientos, muy conocidos desde que el grupo BTS rodó aquí en 2019. Siéntese en un porche de madera y vea cómo aleros y pilares enmarcan el monte Jongnamsan.
  pt:
    name: Vila Hanok de Oseong
    description: A cerca de meia hora de Jeonju, umas vinte casas tradicionais sobem uma encosta de Wanju entre muros de pedra. A vila parece antiga, mas quase todas chegaram há pouco, e várias são velhas residências desmontadas em outro lugar e remontadas aqui, graças aos encaixes sem pregos. Hoje funcionam como galerias, casas de chá e pousadas, muito conhecidas desde que o grupo BTS filmou aqui em 2019. Sente-se em uma varanda de madeira e veja como beirais e pilares emolduram o monte Jongnamsan.
  vi:
    name: Làng Hanok Oseong
    description: Cách Jeonju chừng nửa giờ xe, khoảng hai mươi ngôi nhà truyền thống xếp tầng giữa những bức tường đá trên sườn núi Wanju. Làng trông cổ kính nhưng phần lớn nhà mới có gần đây, vài ngôi là nhà xưa được tháo dỡ từ nơi khác về lắp lại, nhờ kết cấu ghép mộng không cần đinh. Nay chúng là phòng tranh, quán trà và nhà nghỉ, được biết đến rộng rãi từ khi nhóm BTS ghi hình năm 2019. Hãy ngồi trên hiên gỗ, ngắm mái hiên và hàng cột đóng khung núi Jongnamsan.
  th:
    name: หมู่บ้านฮันอกโอซอง
    description: ห่างจากชอนจูราวครึ่งชั่วโมง บ้านดั้งเดิมประมาณยี่สิบหลังลดหลั่นกันตามกำแพงหินบนไหล่เขาในวันจู หมู่บ้านดูเก่าแก่ แต่บ้านส่วนใหญ่เพิ่งมาตั้งไม่นาน บางหลังเป็นเรือนโบราณที่รื้อจากที่อื่นมาประกอบใหม่ ซึ่งทำได้เพราะใช้การเข้าไม้แทนตะปู ปัจจุบันเป็นหอศิลป์ ร้านน้ำชา และที่พัก และโด่งดังหลังวงบีทีเอสมาถ่ายทำใน ค.ศ. 2019 ลองนั่งบนชานไม้แล้วมองเขาชงนัมซานในกรอบของชายคากับเสาเรือน
  id:
    name: Desa Hanok Oseong
    description: Sekitar setengah jam dari Jeonju, kira-kira dua puluh rumah tradisional berundak di antara tembok batu di lereng Wanju. Desanya tampak kuno, tetapi sebagian besar rumah belum lama berdiri, dan beberapa adalah rumah tua yang dibongkar di tempat lain lalu dirakit di sini, berkat sambungan kayu tanpa paku. Kini rumah-rumah itu menjadi galeri, kedai teh, dan penginapan, yang terkenal sejak grup BTS syuting di sini pada 2019. Duduklah di beranda kayu dan lihat bagaimana atap serta tiang membingkai Gunung Jongnamsan.
