id: tour-126078
region: busan
lat: 35.153193
lng: 129.118976
address: 부산광역시 수영구 광안해변로 219
importance: 3
category: nature
placeType: beach
isTop100: true
petPolicy: partial
texts:
  ko:
    name: 광안리해수욕장
    description: 광안리에서는 수평선 자리에 다리가 놓여 있습니다. 2003년에 개통한 길이 7.4킬로미터의 복층 교량, 광안대교가 만 입구를 가로지릅니다. 물결이 잔잔한 편이라 낮에는 전용 구역에서 패들보드를 배우는 사람이 많습니다. 그러나 이 해변의 진짜 시간은 해가 진 뒤입니다. 다리에 불이 켜지고 드론 공연이 열리며, 가을에는 부산불꽃축제가 하늘을 채웁니다. 모래밭 북동쪽 끝의 민락동에서 회를 맛보고 물가를 따라 걸어 돌아오십시오.
  en:
    name: Gwangalli Beach
    description: At Gwangalli, a bridge takes the place of the horizon. The double-decked Gwangan Bridge, opened in 2003, runs for more than seven kilometres and crosses the mouth of the bay. The sheltered water suits beginners in the stand-up paddleboard zone, but the beach is at its best after sunset, when the cables light up. Drone shows perform overhead, and in autumn the Busan Fireworks Festival fills the sky. Try sliced raw fish at Millak, at the northeastern end, then walk back along the waterline.
  ja:
    name: 広安里海水浴場
    description: 広安里では、水平線の代わりに橋が横たわっています。2003年に開通した全長7.4キロの二層の橋、広安大橋が湾の入口を横切ります。波が穏やかなので、昼は専用エリアでパドルボードを習う人が目立ちます。けれども本番は日没後です。橋に明かりがともり、ドローンショーが開かれ、秋には釜山花火祭りが夜空を埋めます。北東の端の民楽洞で刺身を味わい、波打ち際を歩いて戻るのがおすすめです。
  zh-Hans:
    name: 广安里海水浴场
    description: 在广安里，海平线的位置被一座桥占据。2003年通车的双层广安大桥全长七公里多，横跨湾口。湾内风浪较小，白天常有初学者在专用区域练习桨板。不过这片海滩最好的时光在日落之后：大桥亮起灯光，无人机在头顶表演，秋天还有釜山烟花节点亮夜空。可以先到东北端的民乐洞尝尝生鱼片，再沿着水边散步回来。
  es:
    name: Playa de Gwangalli
    description: En Gwangalli, un puente ocupa el lugar del horizonte. El puente Gwangan, de dos pisos y más de siete kilómetros, cruza la boca de la bahía desde 2003. Las aguas resguardadas convienen a los principiantes de la zona de surf de remo, pero lo mejor llega tras la puesta de sol, cuando se iluminan los cables. Hay espectáculos de drones, y en otoño el Festival de Fuegos Artificiales de Busan llena el cielo. Pruebe el pescado crudo de Millak, en el extremo noreste, y vuelva por la orilla.
  pt:
    name: Praia de Gwangalli
    description: Em Gwangalli, uma ponte ocupa o lugar do horizonte. A Ponte Gwangan, de dois andares e mais de sete quilômetros, cruza a entrada da baía desde 2003. As águas abrigadas favorecem os iniciantes na área de stand-up paddle, mas o melhor vem depois do pôr do sol, quando os cabos se acendem. Há espetáculos de drones, e no outono o Festival de Fogos de Busan enche o céu. Prove o peixe cru de Millak, na ponta nordeste, e volte caminhando pela beira da água.
  vi:
    name: Bãi biển Gwangalli
    description: Ở Gwangalli, một cây cầu thế chỗ đường chân trời. Cầu Gwangan hai tầng, dài hơn bảy cây số, vắt ngang cửa vịnh từ năm 2003. Mặt nước êm rất hợp với người mới tập ở khu chèo ván đứng, nhưng bãi biển đẹp nhất là sau hoàng hôn, khi dây cáp lên đèn. Trên cao có trình diễn thiết bị bay, còn mùa thu Lễ hội Pháo hoa Busan thắp sáng bầu trời. Hãy thử gỏi cá sống ở Millak phía đông bắc, rồi men theo mép nước đi bộ về.
  th:
    name: หาดควังอัลลี
    description: ที่ควังอัลลี สะพานเข้ามาแทนที่เส้นขอบฟ้า สะพานควังอันสองชั้นยาวกว่าเจ็ดกิโลเมตร เปิดใช้เมื่อ ค.ศ. 2003 และพาดข้ามปากอ่าว คลื่นที่สงบเหมาะกับมือใหม่ในเขตพายซับบอร์ด แต่หาดนี้งามที่สุดหลังตะวันตกดินเมื่อสายเคเบิลเปิดไฟ เหนือศีรษะมีการแสดงโดรน และในฤดูใบไม้ร่วงเทศกาลพลุปูซานจะสว่างเต็มฟ้า ลองชิมปลาดิบที่ย่านมิลลักปลายหาดด้านตะวันออกเฉียงเหนือ แล้วเดินเลียบน้ำกลับมา
  id:
    name: Pantai Gwangalli
    description: Di Gwangalli, sebuah jembatan menggantikan cakrawala. Jembatan Gwangan yang bertingkat dua dan panjangnya lebih dari tujuh kilometer melintasi mulut teluk sejak 2003. Airnya yang terlindung cocok bagi pemula di zona papan dayung, tetapi pantai ini paling indah setelah matahari terbenam, saat kabel jembatan menyala. Ada pertunjukan drone, dan pada musim gugur Festival Kembang Api Busan memenuhi langit. Cicipi irisan ikan mentah di Millak, di ujung timur laut, lalu kembali menyusuri tepi air.
