id: tour-507599
region: gangwon
lat: 38.108729
lng: 127.711594
address: 강원특별자치도 화천군 화천읍 산천어길 79
importance: 3
startDate: '2027-01-09'
endDate: '2027-01-31'
texts:
  ko:
    name: 얼음나라화천 산천어축제
    description: 화천천이 두껍게 얼면 작은 산골 고장에 100만 명이 넘는 사람이 찾아옵니다. 얼음 구멍에 낚싯줄을 드리워 산천어를 기다리거나, 찬물에 들어가 맨손으로 잡아 볼 수 있습니다. 잡은 고기는 그 자리에서 구이나 회로 맛봅니다. 썰매와 실내 얼음조각을 즐긴 뒤, 저녁에는 물고기 등이 걸린 거리를 걸어 보시기 바랍니다.
  en:
    name: Hwacheon Sancheoneo Ice Festival
    description: When its stream freezes solid, the small mountain town of Hwacheon welcomes more than a million visitors. Drop a line through the ice for sancheoneo, a mountain trout, or wade into cold water and grab one by hand. Your catch can be grilled or sliced raw nearby. Sleds and indoor ice sculptures fill the afternoon, and fish lanterns light the evening streets.
  ja:
    name: 華川ヤマメ祭り
    description: 華川川が厚く凍ると、小さな山あいの町に100万人を超える人が訪れます。氷の穴に糸を垂らしてヤマメを待つことも、冷たい水に入って手づかみに挑むこともできます。とれた魚はその場で焼き魚や刺身にして味わえます。そりや屋内の氷の彫刻を楽しんだら、夜は魚の灯籠がともる通りを歩いてみてください。
  zh-Hans:
    name: 华川山鳟鱼节
    description: 华川川结起厚冰时，这座山间小城会迎来一百多万名游客。可以守着冰洞垂钓山鳟鱼，也可以跳进冷水里徒手捉鱼，收获当场就能烤熟或切成生鱼片。下午玩雪橇、看室内冰雕，入夜后再到挂满鱼形彩灯的街上走一走。
  es:
    name: Festival del Hielo y la Trucha de Hwacheon
    description: Cuando su río se congela, el pequeño pueblo de montaña de Hwacheon recibe a más de un millón de visitantes. Pesque la trucha sancheoneo por un agujero en el hielo o métase en el agua fría para atraparla con las manos. Allí mismo se sirve asada o cruda. Por la tarde hay trineos y esculturas de hielo bajo techo; de noche, faroles con forma de pez iluminan las calles.
  pt:
    name: Festival do Gelo e da Truta de Hwacheon
    description: Quando o rio congela, a cidadezinha serrana de Hwacheon recebe mais de um milhão de visitantes. Pesque a truta sancheoneo por um buraco no gelo ou entre na água fria para agarrá-la com as mãos. O peixe é servido ali mesmo, grelhado ou cru. À tarde há trenós e esculturas de gelo em área coberta; à noite, lanternas em forma de peixe iluminam as ruas.
  vi:
    name: Lễ hội câu cá trên băng Hwacheon
    description: Khi dòng suối đóng băng dày, thị trấn miền núi nhỏ Hwacheon đón hơn một triệu lượt khách. Bạn có thể thả câu qua lỗ băng chờ cá hồi núi sancheoneo, hoặc lội xuống nước lạnh bắt bằng tay không. Cá được nướng hay thái gỏi ngay tại chỗ. Buổi chiều có xe trượt và khu tượng băng trong nhà, còn buổi tối phố xá sáng đèn lồng hình cá.
  th:
    name: เทศกาลตกปลาน้ำแข็งฮวาชอน
    description: เมื่อลำน้ำจับตัวเป็นน้ำแข็งหนา เมืองเล็กกลางเขาอย่างฮวาชอนจะต้อนรับผู้มาเยือนกว่าหนึ่งล้านคน ลองหย่อนเบ็ดลงรูน้ำแข็งเพื่อตกปลาเทราต์ภูเขาซันชอนอ หรือลุยน้ำเย็นไปจับด้วยมือเปล่า ปลาที่ได้นำไปย่างหรือแล่กินสดได้ในงาน ช่วงบ่ายมีเลื่อนให้เล่นและประติมากรรมน้ำแข็งในร่ม พอตกค่ำถนนจะสว่างด้วยโคมรูปปลา
  id:
    name: Festival Es Sancheoneo Hwacheon
    description: Saat sungainya membeku tebal, kota kecil Hwacheon di pegunungan menyambut lebih dari sejuta pengunjung. Turunkan kail lewat lubang es untuk memancing sancheoneo, sejenis trout gunung, atau masuklah ke air dingin dan tangkap dengan tangan. Hasilnya bisa langsung dibakar atau diiris mentah. Sore hari ada kereta luncur dan pahatan es dalam ruangan, lalu lampion ikan menerangi jalanan malam.
