id: tour-126537
region: seoul
lat: 37.579053
lng: 126.986706
address: 서울특별시 종로구 계동길 37
importance: 3
category: culture
placeType: village
petPolicy: partial
texts:
  ko:
    name: 북촌한옥마을
    description: 경복궁과 창덕궁 사이의 이 언덕은 조선 시대 양반들이 살던 동네였습니다. 하지만 지금 보이는 한옥은 생각보다 젊습니다. 1930년대에 주택 회사들이 큰 집터를 나누어, 늘어나는 도시 인구를 위해 작은 한옥을 촘촘히 지었기 때문입니다. 마루에 단 유리문과 처마 끝의 함석 챙이 그 시절의 흔적입니다. 가회동 골목 위에서 돌아보면 기와지붕 너머로 도심의 빌딩이 펼쳐집니다. 주민이 사는 곳이니 목소리를 낮추고 안내된 방문 시간을 지켜 주십시오.
  en:
    name: Bukchon Hanok Village
    description: Joseon aristocrats once lived on these slopes between Gyeongbokgung and Changdeokgung, yet the traditional houses you see are younger than they look. In the 1930s, developers divided the large estates and packed in compact hanok for a growing city. Glass doors and sheet metal edging on the eaves are signs of that period. From the top of the Gahoe-dong lanes, look back over tiled roofs to the downtown towers. These are people's homes, so keep your voice low and respect the posted visiting times.
  ja:
    name: 北村韓屋村
    description: 景福宮と昌徳宮の間に広がるこの丘は、朝鮮時代の両班の住宅地でした。ただし、今ある韓屋は見た目より新しいものです。1930年代に住宅会社が広い屋敷地を分割し、増える都市人口のために小さな韓屋を密に建てました。ガラス戸や軒先のトタンのひさしが、その時代の名残です。嘉会洞の路地の上から振り返ると、瓦屋根の向こうに都心のビルが望めます。住民が暮らす場所ですので、声を控え、掲示された見学時間をお守りください。
  zh-Hans:
    name: 北村韩屋村
    description: 景福宫与昌德宫之间的这片山坡，曾是朝鲜时代贵族的住宅区，不过眼前的韩屋比看上去要年轻。20世纪30年代，开发商把大宅地分割开来，为不断增长的城市人口密集地建起小型韩屋。玻璃门和屋檐边的铁皮遮檐，就是那个年代的印记。走到嘉会洞巷子的高处回望，层层瓦顶之外便是市中心的高楼。这里仍有居民生活，请放低声音，并遵守告示上的参观时间。
  es:
    name: Aldea Hanok de Bukchon
    description: 'La aristocracia de Joseon vivía en estas laderas entre Gyeongbokgung y Changdeokgung, pero las casas tradicionales que ve son más jóvenes de lo que parecen. En los años treinta, los promotores dividieron las grandes fincas y levantaron pequeños hanok para una ciudad en expansión. Las puertas de cristal y los remates de chapa en los aleros delatan esa época. Desde lo alto de Gahoe-dong, contemple los tejados con los rascacielos al fondo. Aquí vive gente: hable bajo y respete los horarios de visita señalizados.'
  pt:
    name: Vila Hanok de Bukchon
    description: 'A aristocracia de Joseon morava nestas encostas entre Gyeongbokgung e Changdeokgung, mas as casas tradicionais que você vê são mais novas do que parecem. Nos anos 1930, construtoras dividiram as grandes propriedades e ergueram hanok compactos para uma cidade em crescimento. As portas de vidro e os arremates de chapa nos beirais revelam essa época. Do alto das vielas de Gahoe-dong, contemple os telhados com os prédios do centro ao fundo. Aqui moram famílias: fale baixo e respeite os horários de visita indicados.'
  vi:
    name: Làng hanok Bukchon
    description: Giới quý tộc Joseon từng sống trên những triền dốc giữa Gyeongbokgung và Changdeokgung này, nhưng các ngôi nhà truyền thống ở đây không cổ như vẻ ngoài. Thập niên 1930, các công ty xây dựng chia nhỏ những dinh thự lớn và dựng san sát các hanok gọn nhỏ cho thành phố đang đông lên. Cửa kính và diềm tôn trên mái hiên là dấu vết thời ấy. Từ đầu dốc Gahoe-dong, hãy ngoái nhìn lớp mái ngói với cao ốc trung tâm phía xa. Đây là khu dân cư, xin nói khẽ và tuân thủ giờ tham quan được niêm yết.
  th:
    name: หมู่บ้านบุกชอนฮันอก
    description: เนินระหว่างคยองบกกุงกับชางด็อกกุงนี้เคยเป็นย่านขุนนางโชซอน แต่บ้านโบราณที่เห็นมีอายุน้อยกว่าที่คิด ในทศวรรษ 1930 บริษัทสร้างบ้านแบ่งที่ดินผืนใหญ่แล้วสร้างฮันอกหลังเล็กเรียงชิดกันเพื่อรองรับเมืองที่ขยายตัว ประตูกระจกและขอบสังกะสีตามชายคาคือร่องรอยของยุคนั้น จากยอดตรอกคาฮเวดง ลองหันกลับมามองหลังคากระเบื้องที่มีตึกสูงกลางเมืองเป็นฉากหลัง ที่นี่ยังมีผู้อยู่อาศัย โปรดพูดเบา ๆ และเข้าชมตามเวลาที่ประกาศไว้
  id:
    name: Desa Hanok Bukchon
    description: Bangsawan Joseon dahulu tinggal di lereng antara Gyeongbokgung dan Changdeokgung ini, tetapi rumah tradisional yang Anda lihat lebih muda daripada tampaknya. Pada 1930-an, pengembang memecah lahan-lahan besar dan membangun hanok mungil berimpitan bagi kota yang terus tumbuh. Pintu kaca dan tepian seng pada atap adalah ciri masa itu. Dari puncak gang Gahoe-dong, pandanglah atap-atap genting dengan gedung pusat kota di kejauhan. Ini kawasan hunian, jadi pelankan suara dan patuhi jam kunjungan yang tertera.
