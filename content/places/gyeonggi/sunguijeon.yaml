id: tour-125540
region: gyeonggi
lat: 38.02371
lng: 126.973009
address: 경기도 연천군 미산면 숭의전로 382-27
importance: 2
category: history
placeType: shrine
designation: historic-site
era: joseon
texts:
  ko:
    name: 숭의전지
    description: 임진강 벼랑 위의 이 사당은 조선이 자신이 무너뜨린 고려의 왕들을 위해 세운 곳입니다. 1397년, 고려 태조 왕건이 기도하던 절 자리에 그의 위패를 모시면서 시작되었습니다. 옛 왕조를 예우해 민심을 달래려는 뜻이었습니다. 건물은 한국전쟁 때 불탄 뒤 다시 지었으며, 정전에는 네 임금을, 곁의 배신청에는 강감찬과 정몽주를 비롯한 신하 열여섯 명을 모십니다. 담장 밖 늙은 느티나무 아래에서 강을 내려다보십시오.
  en:
    name: Sunguijeon Shrine
    description: Joseon built this shrine above the Imjin River for the kings of Goryeo, the dynasty it had overthrown. It began in 1397 with a tablet for Wang Geon, Goryeo's founder, on the site of his prayer temple, a courtesy meant to soothe old loyalties. Rebuilt after burning in the Korean War, the main hall honours four kings, and a side hall sixteen ministers, among them Gang Gam-chan and Jeong Mong-ju. Stand under the old zelkova trees outside for a view of the river.
  ja:
    name: 崇義殿址
    description: 臨津江の崖の上にあるこの祠堂は、朝鮮王朝が自ら倒した高麗の王たちのために建てたものです。1397年、高麗の太祖王建ゆかりの祈願寺の跡に、その位牌をまつったのが始まりです。前の王朝を礼遇して人心をなだめる狙いがありました。建物は朝鮮戦争で焼けたのち再建され、正殿には4人の王を、隣の建物には姜邯賛や鄭夢周ら16人の臣下をまつっています。塀の外のケヤキの古木の下から、川を眺めてみてください。
  zh-Hans:
    name: 崇义殿址
    description: 这座祠堂坐落在临津江的崖岸上，是朝鲜王朝为被自己推翻的高丽历代国王修建的。1397年，朝廷在高丽太祖王建的祈愿寺旧址供奉他的牌位，意在礼遇前朝、安抚人心。建筑在朝鲜战争中焚毁后重建，正殿供奉四位国王，旁边的配殿供奉姜邯赞、郑梦周等十六位大臣。不妨站在墙外的老榉树下俯瞰江水。
  es:
    name: Santuario Sunguijeon
    description: Joseon levantó este santuario sobre el río Imjin para los reyes de Goryeo, la dinastía que había derrocado. Nació en 1397 con una tablilla de Wang Geon, fundador de Goryeo, en el solar de su templo votivo, una cortesía destinada a calmar viejas lealtades. Reconstruido tras arder en la guerra de Corea, honra a cuatro reyes en la sala principal y a dieciséis ministros en otra, entre ellos Gang Gam-chan y Jeong Mong-ju. Asómese al río desde las viejas zelkovas del exterior.
  pt:
    name: Santuário Sunguijeon
    description: Joseon ergueu este santuário sobre o rio Imjin para os reis de Goryeo, a dinastia que havia derrubado. Ele surgiu em 1397 com uma tabuleta de Wang Geon, fundador de Goryeo, no local de seu templo votivo, uma cortesia para acalmar antigas lealdades. Reconstruído depois de queimar na Guerra da Coreia, homenageia quatro reis no salão principal e dezesseis ministros em outro, entre eles Gang Gam-chan e Jeong Mong-ju. Contemple o rio sob as velhas zelkovas do lado de fora.
  vi:
    name: Đền Sunguijeon
    description: Triều Joseon dựng ngôi đền trên vách sông Imjin này cho các vua Goryeo, triều đại mà chính họ lật đổ. Đền khởi đầu năm 1397 với bài vị Wang Geon, người sáng lập Goryeo, đặt trên nền ngôi chùa cầu nguyện của ông, nhằm xoa dịu lòng người còn nhớ triều cũ. Được dựng lại sau khi cháy trong Chiến tranh Triều Tiên, chính điện thờ bốn vị vua, gian bên thờ mười sáu đại thần, trong đó có Gang Gam-chan và Jeong Mong-ju. Hãy đứng dưới những cây cử cổ thụ bên ngoài để ngắm dòng sông.
  th:
    name: ศาลซุงอึยจอน
    description: โชซอนสร้างศาลเหนือแม่น้ำอิมจินแห่งนี้ถวายกษัตริย์โครยอ ราชวงศ์ที่ตนโค่นล้ม ศาลเริ่มขึ้นใน ค.ศ. 1397 ด้วยป้ายวิญญาณของวังกอน ผู้ก่อตั้งโครยอ บนที่ตั้งวัดประจำพระองค์ เพื่อปลอบใจผู้ที่ยังภักดีต่อราชวงศ์เก่า อาคารสร้างใหม่หลังถูกไฟไหม้ในสงครามเกาหลี หอหลักบูชากษัตริย์สี่พระองค์ และหอข้างบูชาขุนนางสิบหกคน รวมถึงคังกัมชันและชองมงจู ลองยืนใต้ต้นเซลโควาเก่าแก่ด้านนอกเพื่อชมแม่น้ำ
  id:
    name: Kuil Sunguijeon
    description: Joseon membangun kuil di atas Sungai Imjin ini bagi raja-raja Goryeo, dinasti yang digulingkannya. Awalnya pada 1397 papan arwah Wang Geon, pendiri Goryeo, ditempatkan di bekas kuil tempatnya berdoa, untuk mengambil hati mereka yang masih setia kepada Goryeo. Setelah terbakar dalam Perang Korea dan dibangun ulang, balai utamanya memuliakan empat raja, dan balai samping enam belas menteri, termasuk Gang Gam-chan dan Jeong Mong-ju. Berdirilah di bawah pohon zelkova tua di luar untuk memandang sungai.
