id: tour-126621
region: jeonbuk
lat: 35.814434
lng: 127.154603
address: 전북특별자치도 전주시 완산구 기린대로 55
importance: 3
category: history
placeType: pavilion
designation: provincial-heritage
texts:
  ko:
    name: 오목대와 이목대
    description: '1380년 왜구를 크게 무찌른 고려의 장수 이성계는 돌아가는 길에 조상의 고향인 전주에 들러 이 언덕에서 잔치를 열었습니다. 그 자리에서 한나라를 세운 유방의 노래를 읊어 야심을 내비쳤다고 하며, 12년 뒤 실제로 조선을 세웠습니다. 누각 곁의 비석은 1900년 후손인 고종 황제의 글씨를 새긴 것입니다. 길 건너 이목대에도 선조가 살던 터를 알리는 비석이 있습니다. 비탈의 나무 산책로에서는 한옥마을의 기와지붕이 한눈에 내려다보입니다.'
  en:
    name: Omokdae and Imokdae
    description: Returning from a great victory over Japanese pirates in 1380, General Yi Seong-gye held a feast on this hill in his ancestral town. He is said to have revealed his ambition by singing the song of the founder of China's Han dynasty; twelve years later, he founded Joseon. The stele beside the pavilion was inscribed in 1900 by his descendant, Emperor Gojong. Another, at Imokdae across the road, marks the family's old home. The hillside boardwalk gives a sweeping view of the hanok village roofs.
  ja:
    name: 梧木台と梨木台
    description: '1380年、倭寇に大勝した高麗の武将、李成桂は、帰り道に祖先の故郷の全州へ寄り、この丘で宴を開きました。その席で漢を興した劉邦の歌を吟じて野心をのぞかせたといわれ、12年後に朝鮮王朝を開きます。楼閣のそばの碑は、1900年に子孫の高宗皇帝の筆を刻んだものです。道路の向かいの梨木台にも、一族の旧居跡を示す碑があります。斜面の木道からは、韓屋村の瓦屋根を一望できます。'
  zh-Hans:
    name: 梧木台与梨木台
    description: '1380年，高丽将领李成桂大败倭寇，凯旋途中来到祖籍全州，在这座小山上设宴。据说他在席间吟唱汉高祖刘邦的《大风歌》，流露出雄心，十二年后果然建立了朝鲜王朝。楼阁旁的石碑立于1900年，碑文是他的后代高宗皇帝的手笔。马路对面的梨木台也有一块碑，标示其先祖的故居所在。从山坡上的木栈道望去，韩屋村的瓦顶尽收眼底。'
  es:
    name: Omokdae e Imokdae
    description: Al volver de una gran victoria sobre los piratas japoneses en 1380, el general Yi Seong-gye celebró un banquete en esta colina de la ciudad de sus antepasados. Dicen que reveló su ambición entonando el canto del fundador de la dinastía china Han; doce años después fundó Joseon. La estela junto al pabellón lleva la caligrafía de 1900 de su descendiente, el emperador Gojong. Otra, en Imokdae, al cruzar la carretera, señala el antiguo hogar familiar. La pasarela de la ladera ofrece una amplia vista de los tejados de la aldea hanok.
  pt:
    name: Omokdae e Imokdae
    description: Ao voltar de uma grande vitória sobre piratas japoneses, em 1380, o general Yi Seong-gye deu um banquete nesta colina da cidade de seus ancestrais. Dizem que revelou sua ambição ao entoar a canção do fundador da dinastia chinesa Han; doze anos depois, fundou Joseon. A estela ao lado do pavilhão traz a caligrafia de 1900 de seu descendente, o imperador Gojong. Outra, em Imokdae, do outro lado da avenida, marca o antigo lar da família. A passarela da encosta oferece ampla vista dos telhados da vila hanok.
  vi:
    name: Omokdae và Imokdae
    description: Năm 1380, trên đường trở về sau trận đại thắng hải tặc Nhật, tướng Yi Seong-gye mở tiệc trên ngọn đồi này ở quê tổ. Tương truyền ông để lộ chí lớn khi ngâm bài ca của Lưu Bang, người lập nhà Hán; mười hai năm sau, ông dựng nên triều Joseon. Tấm bia cạnh lầu khắc chữ của hậu duệ ông, hoàng đế Gojong, vào năm 1900. Một tấm bia khác ở Imokdae bên kia đường đánh dấu nền nhà cũ của dòng họ. Lối đi gỗ trên sườn đồi cho bạn nhìn bao quát mái ngói làng hanok.
  th:
    name: โอมกแดและอีมกแด
    description: ระหว่างกลับจากชัยชนะครั้งใหญ่เหนือโจรสลัดญี่ปุ่นใน ค.ศ. 1380 แม่ทัพอีซองกเยจัดงานเลี้ยงบนเนินนี้ในเมืองของบรรพบุรุษ เล่ากันว่าเขาเผยความใฝ่ฝันด้วยการขับบทเพลงของปฐมกษัตริย์ราชวงศ์ฮั่น และสิบสองปีต่อมาก็สถาปนาโชซอน ศิลาข้างศาลาจารึกลายพระหัตถ์ของจักรพรรดิโคจงผู้สืบเชื้อสายเมื่อ ค.ศ. 1900 อีกหลักหนึ่งที่อีมกแดฝั่งตรงข้ามถนนบอกที่ตั้งบ้านเดิมของตระกูล จากทางเดินไม้บนเนินมองเห็นหลังคาหมู่บ้านฮันอกได้ทั่ว
  id:
    name: Omokdae dan Imokdae
    description: Sepulang dari kemenangan besar atas bajak laut Jepang pada 1380, Jenderal Yi Seong-gye berpesta di bukit ini, di kota leluhurnya. Konon ia menyiratkan ambisinya dengan melantunkan lagu pendiri Dinasti Han; dua belas tahun kemudian ia mendirikan Joseon. Prasasti di sisi paviliun memuat tulisan tangan keturunannya, Kaisar Gojong, dari tahun 1900. Prasasti lain di Imokdae, di seberang jalan, menandai bekas rumah keluarganya. Titian kayu di lereng menyuguhkan pemandangan luas atap-atap desa hanok.
