id: tour-1882134
region: gangwon
lat: 38.203445
lng: 127.270036
address: 강원특별자치도 철원군 동송읍 장흥리 725
importance: 3
startDate: '2027-01-16'
endDate: '2027-02-14'
texts:
  ko:
    name: 철원 한탄강 얼음트레킹 축제
    description: 용암이 굳은 땅을 강물이 깎아 만든 한탄강 협곡을 겨울에는 물 높이에서 걸어 볼 수 있습니다. 강 위에 띄운 물윗길을 따라가면 눈 덮인 바위와 현무암 절벽이 양옆으로 이어집니다. 승일교 아래 행사장에서는 공연과 겨울 놀이가 펼쳐지고, 웃옷을 벗고 달리는 대회도 열립니다. 미끄럽지 않은 신발을 준비하시기 바랍니다.
  en:
    name: Cheorwon Hantangang Ice Trekking Festival
    description: Winter lets you walk the Hantangang gorge, cut through ancient lava, at water level. A floating path leads along the icy river between snow-covered boulders and basalt cliffs. Below Seungilgyo Bridge, the main grounds offer performances and winter games, and hardy runners line up for a shirtless race. Wear shoes with a good grip.
  ja:
    name: 鉄原漢灘江氷上トレッキング祭り
    description: 溶岩の大地を川が削った漢灘江の峡谷を、冬は水面の高さから歩けます。川に浮かべた遊歩道を進むと、雪をかぶった岩と玄武岩の崖が両側に続きます。承日橋の下の会場では公演や冬の遊びが催され、上半身裸で走る大会も開かれます。滑りにくい靴でお出かけください。
  zh-Hans:
    name: 铁原汉滩江冰上徒步节
    description: 汉滩江峡谷由河水切开古老的熔岩而成，冬天可以贴着江面走进其中。沿浮桥步道前行，两旁尽是覆雪的巨石和玄武岩峭壁。承日桥下的主会场有演出和冬季游戏，不怕冷的人还会参加赤膊长跑。请穿一双防滑的鞋。
  es:
    name: Festival de Senderismo sobre Hielo del Hantangang
    description: En invierno se puede recorrer a ras del agua el cañón del Hantangang, excavado en lava antigua. Una pasarela flotante avanza por el río helado entre rocas nevadas y paredes de basalto. Bajo el puente Seungilgyo hay actuaciones y juegos de invierno, y los más valientes disputan una carrera sin camiseta. Lleve calzado antideslizante.
  pt:
    name: Festival de Caminhada no Gelo do Hantangang
    description: No inverno dá para percorrer no nível da água o cânion do Hantangang, escavado em lava antiga. Uma passarela flutuante segue pelo rio gelado, entre pedras nevadas e paredões de basalto. Sob a ponte Seungilgyo há apresentações e brincadeiras de inverno, e os mais valentes disputam uma corrida sem camisa. Use calçados antiderrapantes.
  vi:
    name: Lễ hội đi bộ trên băng sông Hantangang
    description: Vào mùa đông, bạn có thể đi sát mặt nước qua hẻm vực Hantangang, nơi dòng sông xẻ đôi lớp dung nham cổ. Lối đi nổi chạy dọc mặt sông băng giá, giữa những tảng đá phủ tuyết và vách bazan. Dưới cầu Seungilgyo có biểu diễn, trò chơi mùa đông và cả cuộc thi chạy cởi trần. Hãy mang giày chống trượt.
  th:
    name: เทศกาลเดินบนน้ำแข็งแม่น้ำฮันทันกัง
    description: ในฤดูหนาว คุณเดินชมโกรกธารฮันทันกังซึ่งสายน้ำกัดเซาะผ่านลาวาโบราณได้จากระดับผิวน้ำ ทางเดินลอยน้ำทอดไปตามแม่น้ำเยือกแข็ง ระหว่างโขดหินคลุมหิมะกับหน้าผาหินบะซอลต์ ลานงานใต้สะพานซึงอิลกโยมีการแสดงและการละเล่นฤดูหนาว รวมถึงการแข่งวิ่งถอดเสื้อท้าลมหนาว ควรสวมรองเท้ากันลื่น
  id:
    name: Festival Jelajah Es Hantangang
    description: Pada musim dingin, ngarai Hantangang yang membelah lava purba dapat disusuri dari permukaan air. Jalur terapung membentang di sungai yang membeku, di antara batu bersalju dan tebing basal. Di bawah Jembatan Seungilgyo ada pertunjukan dan permainan musim dingin, bahkan lomba lari bertelanjang dada bagi yang tahan dingin. Kenakan sepatu yang tidak licin.
