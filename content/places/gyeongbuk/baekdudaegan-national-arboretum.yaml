id: tour-2508220
region: gyeongbuk
lat: 37.008083
lng: 128.829926
address: 경상북도 봉화군 춘양면 춘양로 1501
importance: 2
category: nature
placeType: garden
isTop100: true
closedWeekdays: [monday]
texts:
  ko:
    name: 국립백두대간수목원
    description: 백두대간은 백두산에서 지리산까지 1,400킬로미터를 잇는 한반도의 등줄기로, 한국 자생 식물의 3분의 1이 이 산줄기에 삽니다. 봉화의 깊은 산골에 자리한 이 수목원은 더워지는 기후에 밀려나는 고산 식물을 지킵니다. 땅속에는 재난에 대비해 야생 식물의 씨앗을 영구 보관하는 시드볼트가 있으며, 그 안은 공개하지 않습니다. 워낙 넓으니 트램으로 들어간 뒤 암석원을 거닐어 보십시오. 호랑이숲에는 한때 이 산들을 누비던 호랑이와 같은 종이 삽니다.
  en:
    name: Baekdudaegan National Arboretum
    description: The Baekdudaegan is Korea's mountain backbone, running 1,400 kilometres from Mount Baekdu to Mount Jiri and sheltering a third of the country's native plant species. This arboretum in remote Bonghwa protects alpine plants threatened by a warming climate. Underground, closed to visitors, a vault stores wild seeds permanently against disaster. The grounds are vast, so take the tram partway before wandering through the rock garden. In the Tiger Forest you can see Siberian tigers, the same kind that once roamed these mountains.
  ja:
    name: 国立白頭大幹樹木園
    description: 白頭大幹は、白頭山から智異山まで1400キロ続く朝鮮半島の背骨で、韓国の自生植物の3分の1がこの山並みに育ちます。奉化の山奥にあるこの樹木園は、温暖化に追われる高山植物を守っています。地下には、災害に備えて野生植物の種子を永久保存する非公開の貯蔵庫があります。とても広いので、途中までトラムに乗り、ロックガーデンを散策してください。虎の森では、かつてこの山々を歩いたのと同じアムールトラに会えます。
  zh-Hans:
    name: 国立白头大干树木园
    description: 白头大干是朝鲜半岛的脊梁，从白头山到智异山绵延1400公里，韩国三分之一的本土植物都生长在这条山脉上。这座树木园地处奉化的深山，守护着受气候变暖威胁的高山植物。地下设有不对外开放的种子库，永久保存野生植物种子，以防灾难。园区十分辽阔，可以先乘一段游览车，再到岩石园漫步。在老虎林里还能见到东北虎，它们的同类曾经出没于这片群山。
  es:
    name: Arboreto Nacional Baekdudaegan
    description: 'El Baekdudaegan es la espina dorsal de Corea: 1400 kilómetros de montañas, del Baekdu al Jiri, que albergan un tercio de las plantas autóctonas del país. Este arboreto del apartado Bonghwa protege la flora alpina amenazada por el calentamiento. Bajo tierra, una cámara cerrada al público guarda para siempre semillas silvestres en previsión de catástrofes. El recinto es enorme, así que haga un tramo en trenecito antes de pasear por el jardín de rocas. En el Bosque de los Tigres viven tigres siberianos, como los que recorrían estas sierras.'
  pt:
    name: Arboreto Nacional Baekdudaegan
    description: 'O Baekdudaegan é a espinha dorsal da Coreia: 1.400 quilômetros de montanhas, do Baekdu ao Jiri, que abrigam um terço das plantas nativas do país. Este arboreto na remota Bonghwa protege a flora alpina ameaçada pelo aquecimento. No subsolo, um cofre fechado ao público guarda para sempre sementes silvestres contra catástrofes. A área é enorme, então faça um trecho de trenzinho antes de passear pelo jardim de rochas. Na Floresta dos Tigres vivem tigres-siberianos, como os que um dia percorreram estas serras.'
  vi:
    name: Vườn thực vật Quốc gia Baekdudaegan
    description: Baekdudaegan là xương sống của bán đảo, dài 1.400 cây số từ núi Baekdu đến núi Jiri và là nơi sống của một phần ba số loài cây bản địa Hàn Quốc. Khu vườn ở vùng Bonghwa hẻo lánh này bảo vệ thực vật núi cao đang bị khí hậu ấm lên đe dọa. Dưới lòng đất có kho không mở cho khách, lưu giữ vĩnh viễn hạt giống hoang dã phòng thảm họa. Khuôn viên rất rộng, hãy đi xe điện một đoạn rồi dạo vườn đá. Rừng Hổ nuôi hổ Siberia, loài từng tung hoành trên những dãy núi này.
  th:
    name: สวนรุกขชาติแห่งชาติแพ็กดูแดกัน
    description: แพ็กดูแดกันคือเทือกเขาสันหลังของเกาหลี ยาว 1,400 กิโลเมตรจากเขาแพ็กดูถึงเขาชีรี และเป็นถิ่นของพืชพื้นเมืองหนึ่งในสามของประเทศ สวนในพงฮวาอันห่างไกลแห่งนี้อนุรักษ์พืชภูเขาสูงที่ถูกภาวะโลกร้อนคุกคาม ใต้ดินมีคลังที่ไม่เปิดให้เข้าชม เก็บเมล็ดพืชป่าไว้ถาวรเผื่อภัยพิบัติ พื้นที่กว้างมาก ควรนั่งรถพ่วงช่วงหนึ่งก่อนเดินชมสวนหิน ในป่าเสือมีเสือโคร่งไซบีเรีย ชนิดเดียวกับที่เคยท่องไปตามภูเขาเหล่านี้
  id:
    name: Arboretum Nasional Baekdudaegan
    description: Baekdudaegan adalah tulang punggung Korea, pegunungan sepanjang 1.400 kilometer dari Gunung Baekdu ke Gunung Jiri yang menaungi sepertiga jenis tumbuhan asli negeri ini. Arboretum di pelosok Bonghwa ini melindungi tumbuhan pegunungan tinggi yang terancam pemanasan iklim. Di bawah tanah, ruang yang tertutup bagi pengunjung menyimpan benih liar secara permanen untuk menghadapi bencana. Areanya sangat luas, jadi naiklah trem sebelum menjelajahi taman batu. Di Hutan Harimau hidup harimau Siberia, jenis yang dahulu berkeliaran di pegunungan ini.
