id: tour-126490
region: seoul
lat: 37.549303
lng: 127.076263
address: 서울특별시 광진구 능동로 216
importance: 2
category: nature
placeType: park
era: modern
texts:
  ko:
    name: 서울어린이대공원
    description: '1973년 어린이날에 문을 연 이 공원은 여러 세대의 서울 아이들이 소풍을 오던 곳입니다. 본래 순종의 첫 부인의 능이 있던 자리로, 능동이라는 동네 이름도 거기서 나왔습니다. 그 뒤 골프장으로 쓰였기에 지금도 잔디밭이 완만하게 굽이칩니다. 숲길을 따라 동물원과 식물원, 놀이동산이 이어지고, 정문 가까이에서는 음악 분수가 물을 뿜습니다. 봄에는 벚꽃 길을 걸으며 옛 능에서 남은 돌 조각도 찾아보십시오.'
  en:
    name: Seoul Children's Grand Park
    description: Generations of Seoul children have come here on school outings since the park opened on Children's Day in 1973. The ground first held the tomb of Emperor Sunjong's first wife and later became a golf course, which explains the gently rolling lawns. Wooded paths link a zoo, a botanical garden and a small amusement park, and a musical fountain plays near the main gate. In spring, walk under the cherry blossom and look for the stone figures left from the old royal tomb.
  ja:
    name: ソウル子供大公園
    description: '1973年の子供の日に開園して以来、何世代ものソウルの子供たちが遠足に訪れてきた公園です。もとは純宗の最初の妃の陵があった場所で、その後ゴルフ場として使われたため、今も芝生がゆるやかに波打っています。木立の道に沿って動物園、植物園、遊園地が続き、正門の近くでは音楽噴水が水を上げます。春には桜並木を歩きながら、かつての陵に残された石像も探してみてください。'
  zh-Hans:
    name: 首尔儿童大公园
    description: 这座公园在1973年儿童节开放，是一代又一代首尔孩子郊游的去处。这里原是纯宗第一位妻子的陵墓所在，后来成为高尔夫球场，所以草坪至今仍平缓起伏。林间小路连接着动物园、植物园和游乐场，正门附近还有音乐喷泉。春天漫步樱花道时，不妨找一找昔日陵墓留下的石像。
  es:
    name: Gran Parque Infantil de Seúl
    description: Generaciones de niños de Seúl han venido aquí de excursión desde que el parque abrió el Día del Niño de 1973. El terreno albergó la tumba de la primera esposa del emperador Sunjong y luego fue un campo de golf, lo que explica sus praderas onduladas. Senderos arbolados unen un zoológico, un jardín botánico y un pequeño parque de atracciones, y junto a la entrada principal hay una fuente musical. En primavera, pasee bajo los cerezos y busque las figuras de piedra de la antigua tumba real.
  pt:
    name: Grande Parque das Crianças de Seul
    description: Gerações de crianças de Seul vêm aqui em passeios escolares desde que o parque abriu, no Dia das Crianças de 1973. O terreno abrigou a tumba da primeira esposa do imperador Sunjong e depois virou campo de golfe, o que explica os gramados ondulados. Trilhas arborizadas ligam um zoológico, um jardim botânico e um pequeno parque de diversões, e há uma fonte musical perto do portão principal. Na primavera, caminhe sob as cerejeiras e procure as figuras de pedra da antiga tumba real.
  vi:
    name: Đại công viên Thiếu nhi Seoul
    description: Bao thế hệ trẻ em Seoul đã đến đây dã ngoại kể từ khi công viên mở cửa vào Ngày Thiếu nhi năm 1973. Khu đất vốn là lăng người vợ đầu của Hoàng đế Sunjong, sau thành sân golf, nên các bãi cỏ đến nay vẫn uốn lượn thoai thoải. Lối đi rợp cây nối vườn thú, vườn thực vật và khu trò chơi, còn gần cổng chính có đài phun nước theo nhạc. Mùa xuân, hãy dạo dưới hàng anh đào và tìm những tượng đá còn lại của khu lăng xưa.
  th:
    name: สวนเด็กแห่งกรุงโซล
    description: เด็กชาวโซลรุ่นแล้วรุ่นเล่ามาทัศนศึกษาที่นี่นับตั้งแต่สวนเปิดในวันเด็ก ค.ศ. 1973 เดิมที่ดินผืนนี้เป็นสุสานพระชายาองค์แรกของจักรพรรดิซุนจง ต่อมากลายเป็นสนามกอล์ฟ สนามหญ้าจึงยังเป็นลอนลาด ทางเดินร่มไม้เชื่อมสวนสัตว์ สวนพฤกษศาสตร์ และสวนสนุกขนาดเล็ก ใกล้ประตูหน้ามีน้ำพุดนตรี ในฤดูใบไม้ผลิลองเดินใต้ดอกซากุระและมองหารูปสลักหินที่เหลือจากสุสานหลวงเดิม
  id:
    name: Taman Raya Anak Seoul
    description: Anak-anak Seoul dari generasi ke generasi berdarmawisata ke sini sejak taman ini dibuka pada Hari Anak 1973. Lahannya semula makam istri pertama Kaisar Sunjong dan kemudian menjadi lapangan golf, sehingga hamparan rumputnya bergelombang landai. Jalan setapak yang rindang menghubungkan kebun binatang, kebun raya, dan taman hiburan kecil, sementara air mancur musik menari dekat gerbang utama. Pada musim semi, berjalanlah di bawah bunga sakura dan carilah arca batu sisa makam kerajaan itu.
