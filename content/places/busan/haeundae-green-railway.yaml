id: tour-2822343
region: busan
lat: 35.161286
lng: 129.191427
address: 부산광역시 해운대구 청사포로 116
importance: 3
category: nature
placeType: coast
isTop100: true
texts:
  ko:
    name: 해운대 그린레일웨이
    description: 동해남부선 기차는 80년 가까이 이 벼랑 끝을 달렸습니다. 2013년 선로가 내륙으로 옮겨 가자, 차창으로만 보던 바다가 걷는 사람의 차지가 되었습니다. 미포에서 송정까지 4.8킬로미터의 평탄한 길 옆으로 해변열차가 다니고, 일부 구간에서는 알록달록한 스카이캡슐이 머리 위를 지납니다. 중간의 청사포에서는 빨간 등대와 흰 등대가 마주 선 포구와 바다 위로 뻗은 다릿돌 전망대에 들러 보십시오. 해 질 녘 미포 쪽으로 걸으면 광안대교가 정면에 놓입니다.
  en:
    name: Haeundae Green Railway
    description: Trains ran along these cliffs for nearly eighty years. When the line moved inland in 2013, a view once glimpsed through carriage windows passed to walkers. The level path covers almost five kilometres from Mipo to Songjeong, with a beach train alongside and colourful Sky Capsules gliding above part of the route. Pause midway at Cheongsapo for its red and white lighthouses and the Daritdol skywalk over the waves. Walk toward Mipo at sunset, and Gwangan Bridge appears straight ahead.
  ja:
    name: 海雲台グリーンレールウェイ
    description: この崖沿いを、列車が80年近く走っていました。2013年に線路が内陸へ移ると、車窓からしか見えなかった海が歩く人のものになりました。尾浦から松亭まで4.8キロの平らな道の横を海辺列車が走り、一部の区間では色とりどりのスカイカプセルが頭上を進みます。途中の青沙浦では、赤と白の灯台と、海へ突き出たタリットル展望台に立ち寄ってください。夕暮れに尾浦へ向かって歩くと、正面に広安大橋が現れます。
  zh-Hans:
    name: 海云台绿色铁道步道
    description: 火车曾沿着这片海崖行驶了近八十年。2013年铁路改道内陆后，过去只能隔着车窗一瞥的海景便留给了步行者。从尾浦到松亭的步道近五公里，平坦好走，旁边有海滨列车，部分路段还有彩色的天空胶囊从头顶滑过。途中可在青沙浦停留，看看红白两座灯塔和伸向海面的踏石观景台。黄昏时朝尾浦方向走，广安大桥就在正前方。
  es:
    name: Vía Verde de Haeundae
    description: Los trenes bordearon estos acantilados durante casi ochenta años. Cuando la línea se trasladó tierra adentro en 2013, el paisaje que se atisbaba por la ventanilla quedó para los caminantes. El sendero, llano, cubre casi cinco kilómetros de Mipo a Songjeong, con un tren de playa al lado y coloridas cápsulas elevadas en parte del trayecto. Pare a medio camino en Cheongsapo, con sus faros rojo y blanco y la pasarela Daritdol sobre las olas. Si va hacia Mipo al atardecer, tendrá de frente el puente Gwangan.
  pt:
    name: Via Verde de Haeundae
    description: Os trens contornaram estas falésias por quase oitenta anos. Quando a linha foi levada para o interior, em 2013, a paisagem vista pela janela do vagão ficou para quem caminha. O trajeto, plano, tem quase cinco quilômetros de Mipo a Songjeong, com um trem de praia ao lado e cápsulas coloridas suspensas em parte do percurso. Pare no meio, em Cheongsapo, para ver os faróis vermelho e branco e a passarela Daritdol sobre as ondas. Indo para Mipo ao pôr do sol, a Ponte Gwangan surge bem à frente.
  vi:
    name: Đường sắt xanh Haeundae
    description: Tàu hỏa từng chạy men vách biển này gần tám mươi năm. Khi tuyến đường dời vào trong năm 2013, khung cảnh vốn chỉ thoáng qua cửa toa đã thuộc về người đi bộ. Lối đi bằng phẳng dài gần năm cây số từ Mipo đến Songjeong, bên cạnh có tàu ven biển, và một đoạn có các khoang Sky Capsule nhiều màu lướt trên cao. Giữa đường, hãy ghé Cheongsapo ngắm đôi hải đăng đỏ trắng và cầu ngắm cảnh Daritdol. Đi về Mipo lúc hoàng hôn, cầu Gwangan sẽ hiện ngay trước mặt.
  th:
    name: ทางรถไฟสีเขียวแฮอุนแด
    description: รถไฟเคยวิ่งเลียบผาเหล่านี้เกือบแปดสิบปี เมื่อรางย้ายเข้าแผ่นดินใน ค.ศ. 2013 ทิวทัศน์ที่เคยเห็นผ่านหน้าต่างรถก็ตกเป็นของคนเดินเท้า ทางราบยาวเกือบห้ากิโลเมตรจากมีโพถึงซงจอง มีรถไฟเลียบหาดวิ่งขนาน และบางช่วงมีสกายแคปซูลหลากสีเคลื่อนอยู่เหนือศีรษะ กลางทางควรแวะชองซาโพ ชมประภาคารแดงกับขาวและทางเดินทาริดดลที่ยื่นเหนือคลื่น หากเดินไปทางมีโพยามเย็น สะพานควังอันจะอยู่ตรงหน้า
  id:
    name: Jalur Hijau Rel Haeundae
    description: Kereta api menyusuri tebing ini hampir delapan puluh tahun. Ketika jalurnya dipindah menjauhi pantai pada 2013, pemandangan yang dulu hanya sekilas dari jendela menjadi milik pejalan kaki. Jalan datar ini membentang hampir lima kilometer dari Mipo ke Songjeong, didampingi kereta pantai dan, di sebagian rute, Sky Capsule warna-warni. Singgahlah di Cheongsapo untuk melihat mercusuar merah dan putih serta anjungan Daritdol di atas ombak. Berjalanlah ke arah Mipo saat senja, dan Jembatan Gwangan tampak tepat di depan.
