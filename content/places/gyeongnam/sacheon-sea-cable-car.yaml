id: tour-2606216
region: gyeongnam
lat: 34.933811
lng: 128.053267
address: 경상남도 사천시 사천대로 18
importance: 2
category: culture
placeType: experience
isTop100: true
texts:
  ko:
    name: 사천바다케이블카
    description: 한 번 타면 바다와 섬과 산을 모두 지납니다. 길이 2.43킬로미터의 케이블카는 대방정류장을 떠나 물살 빠른 해협 건너 초양도에 닿고, 되돌아와 각산 꼭대기 가까이까지 오릅니다. 일부 캐빈은 바닥이 투명합니다. 물 위에 말뚝을 부채꼴로 박아 놓은 것은 조류를 이용해 멸치를 잡는 전통 어구, 죽방렴입니다. 운이 좋으면 작은 돌고래 상괭이도 보입니다. 각산 전망대에서는 섬을 징검돌 삼아 남해로 건너가는 다리들이 한눈에 들어옵니다.
  en:
    name: Sacheon Sea Cable Car
    description: One ride takes in sea, island and mountain. The line, nearly two and a half kilometres long, leaves Daebang Station, crosses a fast-running strait to Choyangdo Island, then doubles back and climbs Mount Gaksan. Some cabins have glass floors. The fan-shaped fences in the water are jukbangnyeom, traditional traps that use the tide to catch anchovies, and with luck you may spot a finless porpoise. From the mountain lookout, you can trace a chain of bridges hopping from islet to islet toward Namhae.
  ja:
    name: 泗川海上ケーブルカー
    description: 一度の乗車で海と島と山を巡れます。全長2.43キロの路線は大芳停留場を出て、潮の速い海峡を草養島へ渡り、折り返して角山に登ります。床が透明なゴンドラもあります。海に扇形に打たれた杭は、潮の流れでカタクチイワシを捕る伝統の仕掛け、竹防簾です。運がよければスナメリも見られます。角山の展望台からは、小島を飛び石のように伝って南海へ延びる橋の連なりを一望できます。
  zh-Hans:
    name: 泗川海上缆车
    description: 坐一趟缆车，就能看遍海、岛和山。全长近2.5公里的线路从大芳站出发，越过水流湍急的海峡抵达草养岛，再折返攀上角山。部分车厢的地板是透明的。海面上那些扇形的栅栏叫竹防帘，是借助潮水捕捞鳀鱼的传统渔具；运气好的话，还能看到江豚。站在角山观景台上，只见一座座大桥以小岛为踏脚石，一路通向南海郡。
  es:
    name: Teleférico Marítimo de Sacheon
    description: Un solo viaje reúne mar, isla y montaña. La línea, de casi dos kilómetros y medio, sale de la estación Daebang, cruza un estrecho de fuertes corrientes hasta la isla de Choyangdo, regresa y sube al monte Gaksan. Algunas cabinas tienen suelo de cristal. Las empalizadas en abanico del agua son jukbangnyeom, trampas tradicionales que aprovechan la marea para pescar anchoas, y con suerte verá una marsopa sin aleta. Desde el mirador se sigue una cadena de puentes que salta de islote en islote hacia Namhae.
  pt:
    name: Teleférico Marítimo de Sacheon
    description: Uma só viagem reúne mar, ilha e montanha. A linha, de quase dois quilômetros e meio, sai da estação Daebang, cruza um estreito de correnteza forte até a ilha de Choyangdo, retorna e sobe o monte Gaksan. Algumas cabines têm piso de vidro. As cercas em leque na água são jukbangnyeom, currais de pesca que usam a maré para capturar anchovas, e com sorte você verá um boto sem barbatana dorsal. Do mirante, acompanhe a sequência de pontes que salta de ilhota em ilhota rumo a Namhae.
  vi:
    name: Cáp treo biển Sacheon
    description: Một chuyến đi đưa bạn qua cả biển, đảo và núi. Tuyến cáp dài gần hai cây số rưỡi rời ga Daebang, vượt eo biển chảy xiết tới đảo Choyangdo, rồi quay lại và leo lên núi Gaksan. Một số cabin có sàn kính. Những hàng cọc hình quạt dưới nước là jukbangnyeom, loại đăng truyền thống lợi dụng thủy triều để bắt cá cơm, và nếu may mắn bạn sẽ thấy cá heo không vây. Từ đài quan sát trên núi, có thể dõi theo chuỗi cầu nối đảo này sang đảo khác về phía Namhae.
  th:
    name: กระเช้าข้ามทะเลซาชอน
    description: นั่งเที่ยวเดียวได้ทั้งทะเล เกาะ และภูเขา สายกระเช้ายาวเกือบสองกิโลเมตรครึ่งออกจากสถานีแทบัง ข้ามช่องแคบน้ำเชี่ยวไปเกาะโชยังโด แล้วย้อนกลับขึ้นเขาคักซาน บางตู้มีพื้นกระจก แนวหลักรูปพัดในน้ำคือชุกบังนยอม โป๊ะแบบดั้งเดิมที่อาศัยกระแสน้ำดักปลากะตัก หากโชคดีอาจเห็นโลมาหัวบาตรหลังเรียบ จากจุดชมวิวบนเขาจะเห็นสะพานต่อกันข้ามเกาะเล็กเกาะน้อยไปยังนัมแฮ
  id:
    name: Kereta Gantung Laut Sacheon
    description: Sekali naik, Anda melintasi laut, pulau, dan gunung. Jalur hampir dua setengah kilometer ini berangkat dari Stasiun Daebang, menyeberangi selat berarus deras ke Pulau Choyangdo, lalu berbalik dan mendaki Gunung Gaksan. Sebagian kabin berlantai kaca. Pagar berbentuk kipas di air adalah jukbangnyeom, sero tradisional yang memanfaatkan pasang surut untuk menangkap teri, dan jika beruntung Anda bisa melihat lumba-lumba tanpa sirip. Dari gardu pandang, tampak rangkaian jembatan melompat dari pulau ke pulau menuju Namhae.
