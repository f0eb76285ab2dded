id: tour-125987
region: chungnam
lat: 36.277122
lng: 126.943749
address: 충청남도 부여군 부여읍 왕릉로 61
importance: 2
category: history
placeType: tomb
designation: historic-site
era: baekje
worldHeritageId: 1477
texts:
  ko:
    name: 부여 왕릉원
    description: 볕 좋은 비탈에 모인 일곱 기의 둥근 봉분은 백제가 부여에 도읍한 시절의 왕과 왕족 무덤으로 여겨집니다. 일찍이 도굴되어 누가 어디에 묻혔는지는 분명하지 않습니다. 잔디 아래에는 돌로 짠 방이 있고, 그중 하나에는 네 방위의 수호신과 연꽃, 구름이 그려져 있습니다. 무덤을 본 뒤에는 서쪽의 절터로 가 보시기 바랍니다. 왕실의 명복을 빌던 그곳의 진흙 속에서 1993년 백제 금동대향로가 거의 온전한 모습으로 나왔습니다.
  en:
    name: Buyeo Royal Tombs
    description: Seven rounded mounds on this sunny slope are believed to hold kings and their relatives from Baekje's years at Buyeo. Robbers emptied them long ago, so nobody is sure who lies where. Under the turf are stone chambers, one painted with lotus flowers, clouds and the guardians of the four directions. Afterward, walk west to the site of the temple where monks prayed for the royal dead. There, in 1993, the Great Gilt-bronze Incense Burner of Baekje emerged from the mud almost intact.
  ja:
    name: 扶余王陵園
    description: 日当たりのよい斜面に集まる七基の円墳は、百済が扶余に都を置いた時代の王と王族の墓と考えられています。早くに盗掘されたため、誰がどこに眠るのかは定かではありません。芝の下には石室があり、その一つには四神と蓮の花、雲が描かれています。墓を見たあとは西側の寺跡へ行ってみてください。王室の冥福を祈ったその場所の泥の中から、1993年に百済金銅大香炉がほぼ完全な姿で見つかりました。
  zh-Hans:
    name: 扶余王陵园
    description: 向阳山坡上的七座圆形坟丘，被认为是百济定都扶余时期的国王和王族之墓。由于早年被盗，各墓的主人已难以确定。草皮之下是石砌的墓室，其中一座绘有四神、莲花和云纹。看过陵墓，请往西走到为王室祈求冥福的寺院遗址。1993年，百济金铜大香炉就是从那里的淤泥中出土的，几乎完好无损。
  es:
    name: Tumbas Reales de Buyeo
    description: Se cree que los siete túmulos de esta ladera soleada guardan a reyes y familiares de la época en que Baekje tuvo su capital en Buyeo. Fueron saqueados hace mucho, y nadie sabe con certeza quién yace en cada uno. Bajo la hierba hay cámaras de piedra, una pintada con lotos, nubes y los guardianes de los cuatro puntos cardinales. Camine luego al oeste, hasta las ruinas del templo donde se rezaba por los difuntos reales. Allí, en 1993, salió del barro casi intacto el Gran Incensario de Bronce Dorado de Baekje.
  pt:
    name: Túmulos Reais de Buyeo
    description: Acredita-se que os sete montes desta encosta ensolarada guardem reis e parentes do período em que Baekje teve sua capital em Buyeo. Foram saqueados há muito tempo, e ninguém sabe ao certo quem jaz em cada um. Sob a grama há câmaras de pedra, uma delas pintada com lótus, nuvens e os guardiões das quatro direções. Depois, siga a oeste até as ruínas do templo onde se rezava pelos mortos da realeza. Ali, em 1993, o Grande Incensário de Bronze Dourado de Baekje saiu da lama quase intacto.
  vi:
    name: Khu lăng mộ hoàng gia Buyeo
    description: Bảy gò mộ tròn trên sườn đồi đầy nắng được cho là của vua và hoàng tộc thời Baekje đóng đô ở Buyeo. Mộ bị trộm từ lâu nên không rõ ai nằm ở đâu. Dưới lớp cỏ là các phòng đá, trong đó một phòng vẽ hoa sen, mây và thần hộ vệ bốn phương. Sau đó, hãy đi về phía tây đến nền ngôi chùa từng cầu siêu cho hoàng gia. Tại đó, năm 1993, chiếc lư hương lớn bằng đồng mạ vàng của Baekje được tìm thấy trong bùn, gần như nguyên vẹn.
  th:
    name: สุสานหลวงพูยอ
    description: เชื่อกันว่าเนินกลมเจ็ดเนินบนลาดเขารับแดดนี้เป็นสุสานของกษัตริย์และพระญาติในสมัยที่แพ็กเจตั้งราชธานีที่พูยอ สุสานถูกลักขุดมานานแล้ว จึงไม่แน่ชัดว่าเนินใดเป็นของผู้ใด ใต้ผืนหญ้ามีห้องหิน ห้องหนึ่งวาดภาพดอกบัว เมฆ และสัตว์เทพประจำสี่ทิศ จากนั้นเดินไปทางตะวันตกสู่ซากวัดที่เคยสวดอุทิศแด่ราชวงศ์ ที่นั่นเองมีการพบกระถางกำยานสำริดกะไหล่ทองแห่งแพ็กเจในโคลนเมื่อ ค.ศ. 1993 ในสภาพเกือบสมบูรณ์
  id:
    name: Makam Kerajaan Buyeo
    description: Tujuh gundukan bulat di lereng yang cerah ini diyakini sebagai makam raja dan kerabatnya semasa Baekje beribu kota di Buyeo. Isinya sudah lama dijarah, sehingga tak pasti siapa terbaring di mana. Di bawah rumput terdapat bilik batu, salah satunya berlukiskan teratai, awan, dan penjaga empat mata angin. Sesudahnya, berjalanlah ke barat menuju bekas kuil tempat arwah keluarga raja didoakan. Di sanalah, pada 1993, Pedupaan Agung Perunggu Berlapis Emas Baekje ditemukan nyaris utuh di dalam lumpur.
