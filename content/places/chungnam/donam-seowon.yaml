id: tour-125974
region: chungnam
lat: 36.209005
lng: 127.180723
address: 충청남도 논산시 연산면 임3길 26-14
importance: 2
category: history
placeType: confucian-school
designation: historic-site
era: joseon
worldHeritageId: 1498
texts:
  ko:
    name: 돈암서원
    description: 전쟁으로 흔들린 사회를 예로 바로 세울 수 있다고 믿은 학자 김장생을 기려, 제자들이 1634년에 세운 서원입니다. 혼례와 상례, 제사를 어떻게 치를지 따지는 예학의 중심지였고, 1871년 전국의 서원이 헐릴 때에도 남은 47곳 가운데 하나입니다. 가장 큰 건물인 강당 응도당의 옆면을 보시기 바랍니다. 비바람을 막는 작은 지붕이 눈썹처럼 달려 있습니다. 안쪽 사당의 담장에는 너그러움과 배움을 권하는 글자가 무늬처럼 박혀 있습니다.
  en:
    name: Donam Seowon Confucian Academy
    description: Kim Jang-saeng believed that proper ritual could steady a society shaken by war, and his students founded this academy in his honour in 1634. It became a centre for debating how weddings, funerals and ancestral rites should be conducted, and was one of only 47 academies spared from closure in 1871. Look at the ends of Eungdodang, the great lecture hall, where little roofs project like eyebrows against the rain. The shrine wall behind bears decorative characters that urge generosity and learning.
  ja:
    name: 遯巌書院
    description: 戦乱で揺らいだ社会は礼によって立て直せると信じた学者、金長生をたたえ、弟子たちが1634年に建てた書院です。婚礼や葬礼、祭祀のあり方を論じる礼学の中心地で、1871年に全国の書院が廃されたときにも残された47か所の一つです。最も大きな講堂、凝道堂の側面をご覧ください。雨風を防ぐ小さな屋根が眉のように付いています。奥の祠堂の塀には、寛容と学びを説く文字が模様のようにはめ込まれています。
  zh-Hans:
    name: 遁岩书院
    description: 学者金长生相信，礼可以安定饱经战乱的社会。1634年，弟子们为纪念他建起了这座书院。这里是研讨婚礼、丧礼和祭礼的礼学中心，也是1871年全国裁撤书院时得以保留的47所之一。请看最大的讲堂凝道堂的两侧，遮挡风雨的小屋檐像眉毛一样伸出。后面祠堂的围墙上，嵌着图案般的文字，劝人宽厚好学。
  es:
    name: Academia Confuciana Donam Seowon
    description: Kim Jang-saeng creía que el rito correcto podía afianzar una sociedad sacudida por la guerra, y sus discípulos fundaron esta academia en su honor en 1634. Aquí se debatía cómo celebrar bodas, funerales y ceremonias a los antepasados, y fue una de las 47 academias que se libraron del cierre en 1871. Fíjese en los costados de Eungdodang, la gran aula, donde unos tejadillos sobresalen como cejas contra la lluvia. Al fondo, el muro del santuario luce caracteres decorativos que invitan a la generosidad y al estudio.
  pt:
    name: Academia Confucionista Donam Seowon
    description: Kim Jang-saeng acreditava que o rito correto podia firmar uma sociedade abalada pela guerra, e seus discípulos fundaram esta academia em sua homenagem em 1634. Aqui se debatia como conduzir casamentos, funerais e cerimônias aos antepassados, e ela foi uma das 47 poupadas do fechamento em 1871. Observe as laterais de Eungdodang, o grande salão de aulas, onde telhadinhos avançam como sobrancelhas contra a chuva. Ao fundo, o muro do santuário traz caracteres decorativos que recomendam generosidade e estudo.
  vi:
    name: Học viện Nho giáo Donam Seowon
    description: Học giả Kim Jang-saeng tin rằng lễ nghi có thể ổn định một xã hội chao đảo vì chiến tranh, và năm 1634 các học trò lập ngôi trường này để tưởng nhớ ông. Đây là trung tâm bàn luận về hôn lễ, tang lễ và tế lễ, cũng là một trong 47 trường không bị đóng cửa năm 1871. Hãy nhìn hai đầu hồi giảng đường Eungdodang, nơi những mái nhỏ nhô ra như lông mày để che mưa. Tường đền thờ phía sau gắn các chữ trang trí khuyên người bao dung và chăm học.
  th:
    name: สำนักขงจื๊อโทนัมซอวอน
    description: ปราชญ์คิมจังแซงเชื่อว่าจารีตพิธีช่วยค้ำจุนสังคมที่สั่นคลอนจากสงครามได้ เหล่าศิษย์จึงตั้งสำนักนี้เพื่อรำลึกถึงท่านใน ค.ศ. 1634 ที่นี่เป็นศูนย์กลางการถกเรื่องพิธีแต่งงาน งานศพ และการเซ่นไหว้บรรพชน และเป็นหนึ่งใน 47 สำนักที่รอดจากการสั่งปิดใน ค.ศ. 1871 ลองดูด้านข้างของหอบรรยายใหญ่อึงโดดัง จะเห็นหลังคาเล็กยื่นออกมากันฝนคล้ายคิ้ว ส่วนกำแพงศาลด้านในประดับตัวอักษรที่สอนให้ใจกว้างและใฝ่เรียน
  id:
    name: Akademi Konfusianisme Donam Seowon
    description: Kim Jang-saeng percaya bahwa tata upacara yang benar dapat meneguhkan masyarakat yang terguncang perang, dan murid-muridnya mendirikan akademi ini untuk menghormatinya pada 1634. Tempat ini menjadi pusat kajian upacara pernikahan, pemakaman, dan penghormatan leluhur, serta termasuk 47 akademi yang luput dari penutupan pada 1871. Lihatlah sisi Eungdodang, aula kuliah utama, tempat atap kecil menjorok seperti alis penahan hujan. Tembok tempat pemujaan di belakangnya berhias aksara yang menganjurkan kemurahan hati dan ketekunan belajar.
