id: tour-506670
region: gyeongbuk
lat: 36.559788
lng: 128.730772
address: 경상북도 안동시 육사로 239
importance: 3
startDate: '2026-09-24'
endDate: '2026-10-04'
texts:
  ko:
    name: 안동국제탈춤페스티벌
    description: 탈을 쓰면 평민도 거드름 피우는 양반과 파계한 승려를 마음껏 놀릴 수 있었습니다. 하회탈의 고장 안동에는 가을마다 유네스코 인류무형문화유산인 한국의 탈춤과 세계 여러 나라의 가면 공연이 모입니다. 몸짓이 익살스러워 말을 몰라도 웃게 됩니다. 탈 하나를 골라 쓰고 거리 행렬과 춤판에 끼어 보시기 바랍니다.
  en:
    name: Andong International Mask Dance Festival
    description: Behind a mask, commoners were free to mock pompous nobles and wayward monks. Each autumn Andong, home of the Hahoe masks, brings Korea's UNESCO-listed mask dances together with masked performers from around the world. The comedy is physical, so you will laugh without knowing the language. Pick a mask of your own and join the parade and open dancing.
  ja:
    name: 安東国際仮面舞フェスティバル
    description: 仮面をつければ、庶民も威張った貴族や破戒僧を思いきりからかえました。河回仮面の里、安東には毎年秋、ユネスコ無形文化遺産の韓国の仮面舞と、世界各地の仮面芸能が集まります。しぐさがこっけいなので、言葉が分からなくても笑えます。好きな仮面をつけて、パレードや踊りの輪に加わってみてください。
  zh-Hans:
    name: 安东国际假面舞节
    description: 戴上面具，平民也能尽情嘲弄傲慢的贵族和破戒的僧人。每年秋天，列入联合国教科文组织名录的韩国假面舞与世界各地的面具表演，齐聚河回面具之乡安东。动作诙谐，不懂韩语也会发笑。不妨挑一副面具戴上，加入巡游和群舞。
  es:
    name: Festival Internacional de Danza de Máscaras de Andong
    description: Tras una máscara, el pueblo podía burlarse de nobles engreídos y monjes descarriados. Cada otoño, Andong, cuna de las máscaras de Hahoe, reúne las danzas coreanas reconocidas por la Unesco y a artistas enmascarados de todo el mundo. El humor es gestual y hace reír sin saber el idioma. Elija una máscara y súmese al desfile y al baile.
  pt:
    name: Festival Internacional de Dança de Máscaras de Andong
    description: Atrás de uma máscara, o povo podia zombar de nobres pomposos e monges desregrados. Todo outono, Andong, terra das máscaras de Hahoe, reúne as danças coreanas reconhecidas pela Unesco e artistas mascarados do mundo inteiro. O humor é gestual e faz rir mesmo quem não sabe a língua. Escolha sua máscara e entre no desfile e na dança.
  vi:
    name: Lễ hội múa mặt nạ quốc tế Andong
    description: Sau chiếc mặt nạ, dân thường được thỏa sức giễu quý tộc hợm hĩnh và nhà sư phá giới. Mỗi mùa thu, Andong, quê hương mặt nạ Hahoe, quy tụ các điệu múa Hàn Quốc được UNESCO ghi danh cùng nghệ sĩ mặt nạ khắp thế giới. Điệu bộ hài hước nên không biết tiếng vẫn bật cười. Hãy chọn một chiếc mặt nạ rồi hòa vào đoàn diễu hành, nhảy múa.
  th:
    name: เทศกาลระบำหน้ากากนานาชาติอันดง
    description: เมื่อสวมหน้ากาก สามัญชนก็ล้อขุนนางวางท่าและนักบวชนอกรีตได้เต็มที่ ทุกฤดูใบไม้ร่วง อันดงซึ่งเป็นถิ่นหน้ากากฮาฮเวจะรวมระบำหน้ากากเกาหลีที่ยูเนสโกขึ้นทะเบียนไว้กับคณะจากทั่วโลก ท่าทางชวนขันจนหัวเราะได้แม้ไม่รู้ภาษา ลองเลือกหน้ากากสักอันแล้วเข้าร่วมขบวนแห่และวงเต้นรำ
  id:
    name: Festival Tari Topeng Internasional Andong
    description: Di balik topeng, rakyat jelata bebas mengolok bangsawan pongah dan biksu yang menyimpang. Setiap musim gugur, Andong, asal topeng Hahoe, mempertemukan tari topeng Korea yang diakui UNESCO dengan penampil bertopeng dari seluruh dunia. Geraknya jenaka, sehingga Anda tertawa tanpa paham bahasanya. Pilih topeng sendiri, lalu ikutlah berpawai dan menari.
