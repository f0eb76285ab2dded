id: tour-2037308
region: jeonnam
lat: 34.752225
lng: 127.74652
address: 전남 여수시 박람회길 1
importance: 3
category: culture
placeType: park
era: modern
isTop100: true
texts:
  ko:
    name: 엑스포해양공원
    description: '2012년 여수는 낡은 산업 항구를 바다를 주제로 한 세계박람회장으로 바꾸었고, 그 자리가 지금의 수변 공원입니다. 물 위에 선 거대한 고리는 분수와 빛의 공연을 위해 만든 빅오입니다. 높이 67미터의 스카이타워는 쓰지 않게 된 시멘트 저장고 두 기를 고쳐 지은 것으로, 꼭대기 전망대에서 시가지와 남해가 내려다보입니다. 기차역 바로 앞에서 시작하는 산책로를 따라 아쿠아리움을 지나면, 동백섬 오동도로 건너가는 방파제까지 걸어갈 수 있습니다.'
  en:
    name: Yeosu Expo Ocean Park
    description: In 2012, Yeosu turned an ageing industrial port into the grounds of a world exposition about the ocean, now this waterfront park. The giant ring standing over the water is the Big-O, built for shows of fountains and light. The sixty-seven-metre Sky Tower was made from two disused cement silos, and its top deck overlooks the city and the southern sea. From the railway station, the promenade leads past the aquarium toward the breakwater that crosses to Odongdo, an island of camellias.
  ja:
    name: 麗水エキスポ海洋公園
    description: '2012年、麗水は古い産業港を、海をテーマにした国際博覧会の会場に変えました。その跡地がこの水辺の公園です。水の上に立つ巨大な輪は、噴水と光のショーのために造られたビッグオーです。高さ67メートルのスカイタワーは、使われなくなった二基のセメントサイロを改造したもので、最上階から市街地と南の海を見渡せます。駅前から続く遊歩道を進み、水族館を過ぎると、ツバキの島、梧桐島へ渡る防波堤まで歩いて行けます。'
  zh-Hans:
    name: 丽水世博海洋公园
    description: '2012年，丽水把一座老旧的工业港改造成以海洋为主题的世界博览会会场，这就是今天的滨海公园。立在水上的巨大圆环，是为喷泉灯光秀而建的。高六十七米的天空塔由两座废弃的水泥筒仓改建而成，从顶层可以俯瞰市区和南部海域。步道从火车站前开始，经过水族馆，一直通向连接山茶花之岛梧桐岛的防波堤。'
  es:
    name: Parque Oceánico de la Expo de Yeosu
    description: En 2012, Yeosu convirtió un viejo puerto industrial en la sede de una exposición internacional sobre el océano, hoy este parque costero. El anillo gigante que se alza sobre el agua es el Big-O, creado para espectáculos de fuentes y luz. La Sky Tower, de sesenta y siete metros, se hizo con dos silos de cemento en desuso, y su mirador domina la ciudad y el mar del sur. Desde la estación de tren, el paseo pasa por el acuario hacia el rompeolas que lleva a Odongdo, isla de camelias.
  pt:
    name: Parque Oceânico da Expo de Yeosu
    description: Em 2012, Yeosu transformou um velho porto industrial na sede de uma exposição mundial sobre o oceano, hoje este parque à beira-mar. O anel gigante sobre a água é o Big-O, criado para espetáculos de fontes e luz. A Sky Tower, de sessenta e sete metros, foi feita com dois silos de cimento desativados, e seu mirante dá vista para a cidade e o mar do sul. Da estação de trem, o calçadão passa pelo aquário rumo ao quebra-mar que leva a Odongdo, ilha de camélias.
  vi:
    name: Công viên Hải dương Expo Yeosu
    description: Năm 2012, Yeosu biến một cảng công nghiệp cũ thành nơi tổ chức triển lãm thế giới về đại dương, nay là công viên ven biển này. Vòng tròn khổng lồ đứng trên mặt nước là Big-O, được dựng cho các màn trình diễn nước và ánh sáng. Tháp Sky cao sáu mươi bảy mét được cải tạo từ hai si-lô xi măng bỏ không, tầng trên cùng nhìn ra thành phố và vùng biển phía nam. Từ ga tàu, lối dạo bộ đi qua thủy cung, hướng tới con đê chắn sóng dẫn sang đảo hoa trà Odongdo.
  th:
    name: สวนริมทะเลเอ็กซ์โปยอซู
    description: ใน ค.ศ. 2012 ยอซูเปลี่ยนท่าเรืออุตสาหกรรมเก่าเป็นที่จัดมหกรรมโลกว่าด้วยมหาสมุทร ซึ่งกลายมาเป็นสวนริมน้ำแห่งนี้ วงแหวนยักษ์เหนือผืนน้ำคือบิ๊กโอ สร้างขึ้นเพื่อการแสดงน้ำพุและแสงสี สกายทาวเวอร์สูงหกสิบเจ็ดเมตรดัดแปลงจากไซโลปูนซีเมนต์เลิกใช้สองหลัง ชั้นบนสุดมองเห็นตัวเมืองและทะเลทางใต้ จากสถานีรถไฟมีทางเดินผ่านพิพิธภัณฑ์สัตว์น้ำไปยังเขื่อนกันคลื่นที่ทอดสู่โอดงโด เกาะแห่งดอกคามิเลีย
  id:
    name: Taman Laut Expo Yeosu
    description: Pada 2012, Yeosu mengubah pelabuhan industri tua menjadi arena pameran dunia bertema samudra, yang kini menjadi taman tepi laut ini. Cincin raksasa di atas air adalah Big-O, dibangun untuk pertunjukan air mancur dan cahaya. Sky Tower setinggi enam puluh tujuh meter dibuat dari dua silo semen bekas, dan dek puncaknya menghadap kota serta laut selatan. Dari stasiun kereta, jalur pejalan kaki melewati akuarium menuju pemecah ombak yang menyambung ke Odongdo, pulau bunga kamelia.
