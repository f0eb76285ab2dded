id: tour-4234132
region: jeju
lat: 33.492604
lng: 126.900603
address: 제주특별자치도 제주시 구좌읍 종달동길 3
importance: 3
category: nature
placeType: coast
isTop100: true
texts:
  ko:
    name: 제주올레길 1코스
    description: 올레는 큰길에서 집 대문까지 이어지는 좁은 돌담길을 가리키는 제주말입니다. 산티아고 순례길을 걷고 돌아온 언론인 서명숙이 2007년 이 이름으로 첫 코스를 열었고, 지금은 400킬로미터가 넘는 길이 섬을 한 바퀴 돕니다. 이곳 종달리는 그 1코스가 오름에서 내려와 바다와 만나는 곳입니다. 우도와 성산일출봉을 바라보며 가는 평탄한 구간이어서 휠체어로도 다닐 수 있습니다. 파란색과 주황색 리본, 조랑말 모양의 표지 간세가 길을 알려 줍니다.
  en:
    name: Jeju Olle Trail Route 1
    description: In Jeju speech, an olle is the narrow, stone-walled lane between the street and a house. Journalist Suh Myung-sook borrowed the word after walking the Camino de Santiago and opened this first route in 2007. The network now circles the island for over four hundred kilometres. Here at Jongdal-ri, the path has left the volcanic hills for a level, wheelchair-accessible stretch of coast facing Udo Island and Seongsan Ilchulbong. Follow the blue and orange ribbons and the pony-shaped markers called ganse.
  ja:
    name: 済州オルレ1コース
    description: オルレとは、通りから家の門へ続く細い石垣の道を指す済州の言葉です。サンティアゴ巡礼路を歩いたジャーナリストの徐明淑が、2007年にこの名で最初のコースを開き、今では400キロメートルを超える道が島を一周しています。ここ終達里は、その1コースが火山の丘を下りて海と出会う場所です。牛島と城山日出峰を望む平らな区間で、車いすでも通れます。青とオレンジのリボン、そして子馬の形の道しるべ、カンセをたどってください。
  zh-Hans:
    name: 济州偶来小路1号线
    description: 在济州方言里，偶来是指从大路通到家门口的石墙窄巷。记者徐明淑走完圣地亚哥朝圣之路后，借用这个词，于2007年开辟了第一条路线，如今整个步道网环岛一周，总长超过四百公里。这里是终达里，1号线走下火山丘，在此与大海相遇。这段海岸平坦，轮椅也能通行，一路面朝牛岛和城山日出峰。跟着蓝橙两色的丝带和名叫甘穗的小马形路标走就不会迷路。
  es:
    name: Ruta 1 del Sendero Olle de Jeju
    description: En el habla de Jeju, un olle es el callejón entre muros de piedra que une la calle con una casa. La periodista Suh Myung-sook tomó la palabra tras recorrer el Camino de Santiago y abrió esta primera ruta en 2007. Hoy la red rodea la isla con más de cuatrocientos kilómetros. Aquí, en Jongdal-ri, el sendero deja las colinas volcánicas por un tramo costero llano, apto para sillas de ruedas, frente a Udo y Seongsan Ilchulbong. Siga las cintas azules y naranjas y las señales con forma de poni, llamadas ganse.
  pt:
    name: Rota 1 da Trilha Olle de Jeju
    description: No falar de Jeju, olle é a viela entre muros de pedra que liga a rua a uma casa. A jornalista Suh Myung-sook adotou a palavra depois de percorrer o Caminho de Santiago e abriu esta primeira rota em 2007. Hoje a rede contorna a ilha por mais de quatrocentos quilômetros. Aqui, em Jongdal-ri, a trilha troca as colinas vulcânicas por um trecho costeiro plano, acessível a cadeiras de rodas, diante de Udo e Seongsan Ilchulbong. Siga as fitas azuis e laranja e os marcos em forma de pônei, chamados ganse.
  vi:
    name: Đường mòn Olle Jeju tuyến 1
    description: Trong tiếng Jeju, olle là ngõ hẹp có tường đá dẫn từ đường cái vào nhà. Sau khi đi bộ trên đường hành hương Santiago, nhà báo Suh Myung-sook mượn từ này và mở tuyến đầu tiên vào năm 2007. Nay mạng lưới vòng quanh đảo đã dài hơn bốn trăm kilômét. Tại Jongdal-ri này, con đường rời các đồi núi lửa để ra đoạn ven biển bằng phẳng, xe lăn đi được, nhìn sang đảo Udo và Seongsan Ilchulbong. Hãy theo các dải ruy băng xanh và cam cùng cột mốc hình ngựa nhỏ gọi là ganse.
  th:
    name: เส้นทางเชจูอลเล สาย 1
    description: ในภาษาถิ่นเชจู อลเลคือตรอกแคบขนาบกำแพงหินที่เชื่อมถนนกับตัวบ้าน นักข่าวซอมยองซุกยืมคำนี้มาใช้หลังเดินเส้นทางแสวงบุญซานเตียโก และเปิดสายแรกนี้ใน ค.ศ. 2007 ปัจจุบันเครือข่ายเส้นทางวนรอบเกาะยาวกว่าสี่ร้อยกิโลเมตร ที่หมู่บ้านชงดัลรีแห่งนี้ ทางเดินลงจากเนินภูเขาไฟมาสู่ช่วงเลียบทะเลที่ราบเรียบและใช้รถเข็นได้ โดยหันหน้าสู่เกาะอูโดและซองซานอิลชุลบง ให้เดินตามริบบิ้นสีฟ้ากับสีส้ม และป้ายรูปม้าแคระที่เรียกว่าคันเซ
  id:
    name: Jalur Olle Jeju Rute 1
    description: Dalam bahasa Jeju, olle adalah lorong sempit berdinding batu antara jalan dan rumah. Wartawati Suh Myung-sook meminjam kata itu setelah menempuh Camino de Santiago, lalu membuka rute pertama ini pada 2007. Kini jaringannya mengelilingi pulau sepanjang lebih dari empat ratus kilometer. Di Jongdal-ri ini, jalur meninggalkan bukit vulkanik menuju ruas pantai datar yang dapat dilalui kursi roda, menghadap Pulau Udo dan Seongsan Ilchulbong. Ikuti pita biru dan jingga serta penanda berbentuk kuda poni yang disebut ganse.
