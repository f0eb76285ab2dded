id: tour-127802
region: incheon
lat: 37.615596
lng: 126.429876
address: 인천광역시 강화군 화도면 흥왕리
importance: 2
category: history
placeType: shrine
designation: historic-site
texts:
  ko:
    name: 참성단
    description: 마니산 꼭대기의 이 돌 제단은 고조선을 세운 단군이 하늘에 제사를 올린 곳이라고 전합니다. 언제 쌓았는지는 알 수 없지만 13세기 기록에 이미 나타나며, 고려와 조선은 이곳에 관리를 보내 임금의 이름으로 제사를 지냈습니다. 둥근 아랫단은 하늘을, 네모난 윗단은 땅을 뜻한다고 풀이합니다. 지금도 개천절에 제례가 열리고 전국체육대회의 성화를 여기서 밝힙니다. 오르는 길은 가파르고 제단은 보존을 위해 닫힐 때도 있지만, 갯벌과 섬이 펼쳐진 풍경이 수고를 갚아 줍니다.
  en:
    name: Chamseongdan Altar
    description: Legend says that Dangun, founder of the first Korean kingdom, worshipped heaven at this stone altar on top of Manisan. Its age is unknown, but it appears in records of the thirteenth century, and both Goryeo and Joseon held state rites here. The round base is read as heaven and the square platform as earth. Ceremonies still mark National Foundation Day, and the flame of the national games is lit here. The climb is steep and the altar is sometimes closed, but mudflats and islands spread out below.
  ja:
    name: 塹星壇
    description: 摩尼山の頂にあるこの石の祭壇は、古朝鮮を建てた檀君が天を祀った場所と伝わります。築かれた年代は不明ですが、13世紀の記録にすでに現れ、高麗も朝鮮もここで国の祭祀を行いました。丸い下段は天を、四角い上段は地を表すとされます。今も開天節には祭礼が営まれ、全国体育大会の聖火もここで採火されます。登りは急で、祭壇は閉鎖されることもありますが、眼下には干潟と島々が広がります。
  zh-Hans:
    name: 堑星坛
    description: 相传古朝鲜的建立者檀君曾在摩尼山顶的这座石坛祭天。筑坛年代不详，但13世纪的记载中已有它的身影，高丽和朝鲜两朝都在此举行国家祭祀。圆形的下坛被解释为天，方形的上坛则代表地。如今每逢开天节仍有祭礼，全国体育大会的圣火也在这里采集。山路陡峭，祭坛有时会关闭，但脚下铺展的滩涂与岛屿值得一看。
  es:
    name: Altar Chamseongdan
    description: Según la leyenda, Dangun, fundador del primer reino coreano, rendía culto al cielo en este altar de piedra en la cima del Manisan. Se ignora su edad, pero figura en registros del siglo trece, y tanto Goryeo como Joseon celebraron aquí ritos de Estado. La base redonda se interpreta como el cielo y la plataforma cuadrada como la tierra. Aún acoge ceremonias el Día de la Fundación Nacional y el encendido de la llama de los juegos nacionales. La subida es dura y el altar a veces cierra, pero abajo se extienden marismas e islas.
  pt:
    name: Altar Chamseongdan
    description: Segundo a lenda, Dangun, fundador do primeiro reino coreano, cultuava o céu neste altar de pedra no topo do Manisan. Sua idade é desconhecida, mas ele consta de registros do século treze, e tanto Goryeo quanto Joseon fizeram aqui ritos de Estado. A base redonda é vista como o céu, e a plataforma quadrada, como a terra. Ainda há cerimônias no Dia da Fundação Nacional, e aqui se acende a chama dos jogos nacionais. A subida é íngreme e o altar às vezes fecha, mas lá embaixo se estendem planícies de maré e ilhas.
  vi:
    name: Đàn tế Chamseongdan
    description: Truyền thuyết kể rằng Dangun, người lập vương quốc đầu tiên của dân tộc Hàn, đã tế trời tại đàn đá trên đỉnh Manisan này. Không rõ đàn dựng khi nào, nhưng sử liệu về thế kỷ 13 đã nhắc tới, và cả Goryeo lẫn Joseon đều làm quốc lễ ở đây. Tầng dưới hình tròn được hiểu là trời, tầng trên hình vuông là đất. Nay nơi đây vẫn tế lễ vào Ngày Lập quốc và lấy lửa cho đại hội thể thao toàn quốc. Đường lên dốc và đàn đôi khi đóng cửa, nhưng bên dưới là bãi triều cùng các đảo trải rộng.
  th:
    name: แท่นบูชาชัมซองดัน
    description: ตำนานเล่าว่าทันกุน ผู้ก่อตั้งอาณาจักรแรกของเกาหลี บวงสรวงสวรรค์ที่แท่นหินบนยอดเขามานีซันแห่งนี้ ไม่มีใครรู้ว่าสร้างเมื่อใด แต่ปรากฏในบันทึกเหตุการณ์คริสต์ศตวรรษที่ 13 และทั้งโครยอกับโชซอนต่างประกอบรัฐพิธีที่นี่ ฐานกลมหมายถึงฟ้า ส่วนแท่นสี่เหลี่ยมหมายถึงดิน ทุกวันนี้ยังมีพิธีในวันสถาปนาชาติและการจุดคบเพลิงกีฬาแห่งชาติ ทางขึ้นชันและแท่นบูชาปิดในบางช่วง แต่เบื้องล่างคือทิวทัศน์หาดเลนและหมู่เกาะ
  id:
    name: Altar Chamseongdan
    description: Menurut legenda, Dangun, pendiri kerajaan pertama Korea, memuja langit di altar batu di puncak Manisan ini. Usianya tidak diketahui, tetapi altar ini muncul dalam catatan abad ketiga belas, dan Goryeo maupun Joseon menggelar upacara negara di sini. Dasarnya yang bundar dimaknai sebagai langit, panggungnya yang persegi sebagai bumi. Upacara Hari Pendirian Bangsa masih diadakan, dan api pekan olahraga nasional dinyalakan di sini. Pendakiannya terjal dan altar kadang ditutup, tetapi dataran lumpur dan pulau-pulau terhampar di bawah.
