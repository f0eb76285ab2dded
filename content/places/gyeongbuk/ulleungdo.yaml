id: tour-126101
region: gyeongbuk
lat: 37.506619
lng: 130.862028
address: 경북 울릉군 서면 도동1길 5-3
importance: 3
category: nature
placeType: island
isTop100: true
texts:
  ko:
    name: 울릉도
    description: 육지에서 약 130킬로미터 떨어진 깊은 바다에서 화산 하나가 1,000미터 가까이 솟아올라 섬이 되었습니다. 옛 우산국의 땅으로 512년 신라에 복속되었고, 조선은 오랫동안 섬을 비워 두었다가 1880년대에 다시 사람을 살게 했습니다. 해안은 거의 절벽이고 넓은 평지는 분화구가 내려앉은 나리분지뿐입니다. 그곳에서는 폭설을 막으려 바깥벽을 한 겹 더 두른 옛집을 볼 수 있습니다. 도동항에서 해안 산책로를 걸은 뒤에는 오징어와 명이나물을 맛보십시오.
  en:
    name: Ulleungdo Island
    description: Some 130 kilometres from the mainland, a single volcano rises nearly a thousand metres above deep water. Once the small state of Usan, the island submitted to Silla in 512. Joseon kept it empty for centuries before resettling it in the 1880s. Cliffs ring the coast, and the only broad level ground is Nari Basin, a collapsed crater where old houses wear an extra outer wall against heavy snow. Take the seaside walkway from Dodong Harbour, then try the local squid and pickled wild garlic leaves.
  ja:
    name: 鬱陵島
    description: 本土から約130キロの深い海に、一つの火山が1000メートル近くそびえて島になりました。かつての于山国で、512年に新羅に服属しました。朝鮮王朝は長く島を無人にしていましたが、1880年代に再び入植を進めました。海岸はほとんどが断崖で、広い平地は火口が陥没した羅里盆地だけです。そこでは大雪に備えて外壁をもう一重巡らせた古い家が見られます。道洞港から海岸の遊歩道を歩いた後は、イカとギョウジャニンニクの漬物をどうぞ。
  zh-Hans:
    name: 郁陵岛
    description: 在距本土约130公里的深海上，一座火山拔起近千米，成了这座岛。这里曾是于山国，512年归附新罗。朝鲜王朝长期不许人居住，直到19世纪80年代才重新移民开垦。海岸几乎全是峭壁，唯一开阔的平地是火山口塌陷而成的罗里盆地，那里的老屋为抵御大雪，外面多围了一层墙。从道洞港沿海岸步道走一走，再尝尝当地的鱿鱼和腌山蒜叶吧。
  es:
    name: Isla de Ulleungdo
    description: A unos 130 kilómetros de la península, un volcán se alza casi mil metros sobre aguas profundas. La isla fue el pequeño Estado de Usan, sometido por Silla en 512. Joseon la mantuvo despoblada durante siglos y la repobló en la década de 1880. La costa es casi toda acantilado, y el único llano amplio es Nari, un cráter hundido cuyas viejas casas llevan una pared exterior adicional contra la nieve. Recorra el paseo costero desde el puerto de Dodong y pruebe el calamar y las hojas de ajo silvestre encurtidas.
  pt:
    name: Ilha de Ulleungdo
    description: A cerca de 130 quilômetros do continente, um vulcão se ergue quase mil metros sobre águas profundas. A ilha foi o pequeno Estado de Usan, submetido por Silla em 512. Joseon a manteve despovoada por séculos e a repovoou na década de 1880. A costa é quase toda de falésias, e a única planície ampla é Nari, uma cratera afundada cujas casas antigas têm uma parede extra contra a neve. Siga a passarela costeira a partir do porto de Dodong e prove a lula e as folhas de alho selvagem em conserva.
  vi:
    name: Đảo Ulleungdo
    description: Cách đất liền khoảng 130 cây số, một ngọn núi lửa vươn cao gần nghìn mét giữa biển sâu. Đảo từng là tiểu quốc Usan, quy phục Silla năm 512. Triều Joseon để đảo không người ở suốt nhiều thế kỷ rồi mới đưa dân ra lại vào thập niên 1880. Bờ biển hầu hết là vách đá, vùng đất bằng rộng duy nhất là lòng chảo núi lửa Nari, nơi nhà cổ có thêm lớp vách ngoài chống tuyết. Hãy dạo đường ven biển từ cảng Dodong rồi nếm mực và lá tỏi rừng muối.
  th:
    name: เกาะอุลลึงโด
    description: ห่างแผ่นดินใหญ่ราว 130 กิโลเมตร ภูเขาไฟลูกหนึ่งผุดพ้นทะเลลึกขึ้นมาเกือบพันเมตร เกาะนี้เคยเป็นรัฐเล็กชื่ออูซาน ซึ่งยอมขึ้นกับชิลลาใน ค.ศ. 512 โชซอนปล่อยให้ร้างหลายศตวรรษก่อนส่งคนมาตั้งถิ่นฐานใหม่ในทศวรรษ 1880 ชายฝั่งเป็นผาเกือบทั้งหมด ที่ราบกว้างมีเพียงแอ่งนารีซึ่งเกิดจากปล่องยุบตัว บ้านเก่าที่นั่นมีผนังนอกอีกชั้นไว้กันหิมะ ลองเดินทางเลียบทะเลจากท่าโทดง แล้วชิมปลาหมึกกับใบกระเทียมป่าดอง
  id:
    name: Pulau Ulleungdo
    description: Sekitar 130 kilometer dari daratan utama, sebuah gunung api menjulang hampir seribu meter di atas laut dalam. Dahulu negeri kecil Usan, pulau ini tunduk kepada Silla pada 512. Joseon mengosongkannya selama berabad-abad sebelum menghuninya kembali pada 1880-an. Pesisirnya bertebing, dan satu-satunya dataran luas adalah Cekungan Nari, kawah runtuh tempat rumah-rumah tua diberi dinding tambahan penahan salju. Susuri jalur tepi laut dari Pelabuhan Dodong, lalu cicipi cumi-cumi dan acar daun bawang putih liar.
