id: tour-1592898
region: seoul
lat: 37.511898
lng: 127.104245
address: 서울특별시 송파구 송파나루길 206
importance: 3
startDate: '2026-04-03'
endDate: '2026-04-11'
texts:
  ko:
    name: 석촌호수 벚꽃축제
    description: 왕벚나무 천여 그루가 석촌호수를 둘러싸 산책로 전체가 꽃 터널이 됩니다. 가지 사이로 롯데월드타워와 호수 위 놀이공원의 성이 보여 도심다운 봄 사진을 남길 수 있습니다. 물가에는 거리 공연과 벼룩시장, 푸드트럭이 이어집니다. 조명을 받은 꽃이 수면에 비치는 저녁까지 머물러 보시기 바랍니다.
  en:
    name: Seokchon Lake Cherry Blossom Festival
    description: About a thousand cherry trees ring Seokchon Lake, turning its whole footpath into a tunnel of flowers. Between the branches you can frame Lotte World Tower and the amusement park castle on the water. Buskers, flea market stalls and food trucks line the shore. Stay until evening, when the floodlit blossoms are mirrored in the lake.
  ja:
    name: 石村湖桜祭り
    description: 約千本の桜が石村湖を囲み、遊歩道がまるごと花のトンネルになります。枝の間からロッテワールドタワーや湖上の遊園地の城がのぞき、都会らしい春の写真が撮れます。水辺には路上ライブやフリーマーケット、キッチンカーが続きます。照らされた花が湖面に映る夜まで、ゆっくりお過ごしください。
  zh-Hans:
    name: 石村湖樱花节
    description: 千余棵樱花树环绕石村湖，整条步道都成了花的隧道。透过枝丫，可以把乐天世界塔和湖上游乐园的城堡一同收入镜头。岸边有街头演出、跳蚤市场和餐车。不妨留到入夜，看灯光下的花影倒映湖面。
  es:
    name: Festival de los Cerezos del Lago Seokchon
    description: Unos mil cerezos rodean el lago Seokchon y convierten todo su sendero en un túnel de flores. Entre las ramas se pueden encuadrar la Lotte World Tower y el castillo del parque de atracciones sobre el agua. En la orilla hay músicos, mercadillo y camiones de comida. Quédese hasta la noche, cuando las flores iluminadas se reflejan en el lago.
  pt:
    name: Festival das Cerejeiras do Lago Seokchon
    description: Cerca de mil cerejeiras rodeiam o lago Seokchon e transformam todo o caminho em um túnel de flores. Entre os galhos dá para enquadrar a Lotte World Tower e o castelo do parque de diversões sobre a água. Na margem há músicos, feirinha e food trucks. Fique até a noite, quando as flores iluminadas se refletem no lago.
  vi:
    name: Lễ hội hoa anh đào hồ Seokchon
    description: Khoảng một nghìn cây anh đào bao quanh hồ Seokchon, biến cả lối dạo thành đường hầm hoa. Qua kẽ cành, bạn có thể chụp tháp Lotte World cùng tòa lâu đài của khu vui chơi giữa hồ. Ven bờ có nhạc đường phố, chợ phiên và xe bán đồ ăn. Hãy nán lại đến tối, khi hoa được chiếu sáng soi bóng xuống mặt nước.
  th:
    name: เทศกาลซากุระทะเลสาบซอกชน
    description: ซากุระราวหนึ่งพันต้นล้อมทะเลสาบซอกชนจนทางเดินทั้งสายกลายเป็นอุโมงค์ดอกไม้ มองลอดกิ่งไปจะถ่ายภาพล็อตเต้เวิลด์ทาวเวอร์กับปราสาทของสวนสนุกกลางน้ำได้ ริมฝั่งมีดนตรีเปิดหมวก ตลาดนัด และรถขายอาหาร ลองอยู่ต่อจนค่ำเพื่อชมดอกไม้ต้องแสงไฟสะท้อนบนผิวน้ำ
  id:
    name: Festival Sakura Danau Seokchon
    description: Sekitar seribu pohon sakura mengelilingi Danau Seokchon, menjadikan seluruh jalan setapaknya terowongan bunga. Dari sela dahan, Anda dapat memotret Lotte World Tower dan kastel taman hiburan di tengah air. Musisi jalanan, pasar loak, dan truk makanan berjajar di tepian. Tinggallah hingga malam, saat bunga yang disorot lampu terpantul di danau.
